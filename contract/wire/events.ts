import type { IsoDateTime } from "./time";

export const DETECTION_TYPES = ["vibration", "impact", "open", "close"] as const;
export type DetectionType = (typeof DETECTION_TYPES)[number];

export const EVENT_TYPES = [
  ...DETECTION_TYPES,
  "armed",
  "disarmed",
  "sirenSilenced",
  "inactivity",
  "activityResumed",
  "watchOverPaused",
  "watchOverResumed",
  "gatewayOffline",
  "gatewayOnline",
  "lowBattery",
  "sensorLost",
  "weatherWarning",
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export type EventDetails = {
  /** armed: the end of the exit delay, if the home had an entry door. */
  exitDelayUntil?: IsoDateTime;
  /** lowBattery */
  batteryPct?: number;
  /** gatewayOnline: the time between two heartbeats. */
  offlineSeconds?: number;
  /** inactivity: the watch-over period that passed. */
  quietHours?: number;
  /** inactivity: the sensor was lost or the gateway offline, so activity is unknown. */
  equipmentUnreachable?: boolean;
  /** activityResumed: the inactivity event that it ends. */
  inactivityEventId?: string;
  /** watchOverPaused */
  pausedUntil?: IsoDateTime;
  /** weatherWarning */
  headline?: string;
  /** weatherWarning: the warning's `severity`. */
  warningSeverity?: string;
};

export type HomeEvent = {
  id: string;
  homeId: string;
  type: EventType;
  /** 1 to 5: a detection's `level`, otherwise a default for the type. */
  severity: number;
  /** The strength that the gateway reported, 1 to 5. */
  level: number | null;
  occurredAt: IsoDateTime;
  receivedAt: IsoDateTime;
  alarm: boolean;
  /** True when the detection arrived over a minute after it occurred. */
  delayed: boolean;
  /** Shared by the alarms of one sounding of the siren. */
  incidentId: string | null;
  sensorId: string | null;
  /** The sensor's name at the time of the event. */
  sensorName: string | null;
  userId: string | null;
  /** "Former member", in the caller's language, once the account is deleted. */
  userName: string | null;
  reviewedBy: string | null;
  reviewedByName: string | null;
  reviewedAt: IsoDateTime | null;
  reviewNote: string | null;
  details: EventDetails;
};

export type EventPage = { events: HomeEvent[]; nextCursor: string | null };

/** Returns whether `event` stays on the dashboard until somebody reviews it. */
export function isAlert(event: Pick<HomeEvent, "alarm" | "type">): boolean {
  return event.alarm || event.type === "inactivity";
}
