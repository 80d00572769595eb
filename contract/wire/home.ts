import type { Gateway, GatewayStatus, Sensor } from "./devices";
import type { HomeEvent } from "./events";
import type { Role } from "./members";
import type { IsoDateTime } from "./time";
import type { Weather, WeatherWarning } from "./weather";

export type ArmState = "armed" | "disarmed";

export type Home = {
  id: string;
  name: string;
  ownerId: string;
  area: string | null;
  lat: number | null;
  lon: number | null;
  timezone: string;
  armState: ArmState;
  armChangedAt: IsoDateTime | null;
  /** True until the gateway acknowledges `armState` without an error. */
  armPending: boolean;
  armPendingSince: IsoDateTime | null;
  /** The `error` of the gateway's acknowledgement. Repeating the call sends the command again. */
  armError: string | null;
  sirenSeconds: number;
  voiceWarnings: boolean;
  exitDelaySeconds: number;
  entryDelaySeconds: number;
  /** The end of the exit delay. Null while disarmed, or when armed without an entry door. */
  exitDelayUntil: IsoDateTime | null;
  /** When the running entry delay becomes an alarm. */
  entryDelayUntil: IsoDateTime | null;
  watchOverPausedUntil: IsoDateTime | null;
  createdAt: IsoDateTime;
};

export type HomeWithRole = Home & { role: Role };

export type HomeSummary = HomeWithRole & {
  /** Null when the home has no gateway. */
  gatewayStatus: GatewayStatus | null;
  /** The number of paired, reachable sensors that are not in watch-over mode. */
  guardingSensorCount: number;
  /** The number of guarding sensors that are open, where an entry may go undetected. */
  openSensorCount: number;
  /** Whether the dashboard's `alerts` holds any. */
  hasUnreviewedAlerts: boolean;
  sirenUntil: IsoDateTime | null;
  sirenAlertId: string | null;
};

/** The adapters that the server was started with. */
export type Capabilities = { push: boolean; weather: boolean };

export type Dashboard = {
  home: HomeWithRole;
  gateway: Gateway | null;
  sensors: Sensor[];
  weather: Weather | null;
  warnings: WeatherWarning[];
  /** The newest unreviewed alarms and inactivity alerts, newest first. */
  alerts: HomeEvent[];
  capabilities: Capabilities;
  serverTime: IsoDateTime;
};

export type Place = {
  name: string;
  region: string | null;
  /** ISO 3166-1 alpha-2. Null for typed coordinates with no town nearby. */
  country: string | null;
  lat: number;
  lon: number;
  timezone: string;
};
