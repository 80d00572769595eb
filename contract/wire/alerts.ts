import type { Gateway, Sensor } from "./devices";
import type { HomeEvent } from "./events";
import type { DeliveryReport } from "./notifications";
import type { IsoDateTime } from "./time";

/** Any event that was pushed can be read as an alert. */
export type Alert = HomeEvent & {
  homeName: string;
  timezone: string;
  /** Whether the siren is sounding for this alert's incident. */
  sirenActive: boolean;
  sirenUntil: IsoDateTime | null;
  sirenSeconds: number;
  gateway: Gateway | null;
  sensor: Sensor | null;
  /** The newest alarms of the same incident, newest first. */
  incidentEvents: HomeEvent[];
  /** One entry for each member that the alert was addressed to. */
  deliveries: (DeliveryReport & { userId: string; userName: string })[];
  serverTime: IsoDateTime;
};
