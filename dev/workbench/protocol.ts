import type { PushPayload } from "@sillwatch/contract";
import type { SourceWarning } from "@sillwatch/server";
import type { TestLogin } from "../environment/sample-home";
import type { SavedGateway } from "../environment/saved-state";
import type { SensorDevice } from "../stand-ins/gateway/sensor-device";
import type { ReceivedMail } from "../stand-ins/Mailbox";

export type GatewayAction = "plugIn" | "unplug" | "connectLink" | "cutLink";

export type SensorAction =
  | "shakeWeakly"
  | "shakeStrongly"
  | "strike"
  | "open"
  | "close"
  | "drainBattery"
  | "replaceBattery"
  | "moveOutOfRange"
  | "moveIntoRange";

export type WeatherAction = "issueWarning" | "endWarning";

export const SKIP_MINUTES = [5, 60, 360, 1440] as const;

/** The path of a POST under /api. */
export type ActionPath =
  | `gateways/${string}/${GatewayAction}`
  | `sensors/${string}/${SensorAction}`
  | `weather/${WeatherAction}`
  | `clock/${(typeof SKIP_MINUTES)[number]}`;

export type GatewayView = SavedGateway & { homeName: string | null };
export type SensorView = SensorDevice & { name: string | null };
export type PushView = { index: number; recipients: string[]; payload: PushPayload };
export type MailView = Omit<ReceivedMail, "html"> & { index: number };

/** The response of GET /api/snapshot. Pushes and mails are newest first. */
export type Snapshot = {
  now: number;
  clockOffsetMs: number;
  isSkipping: boolean;
  serverUrl: string;
  logins: TestLogin[];
  gateways: GatewayView[];
  sensors: SensorView[];
  activeWarning: SourceWarning | null;
  pushes: PushView[];
  mails: MailView[];
};
