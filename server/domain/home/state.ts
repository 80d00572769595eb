import type {
  ArmState,
  DetectionType,
  EventDetails,
  EventType,
  GatewayCommandBody,
  GatewayStatus,
  GatewayType,
  SensorStatus,
} from "@sillwatch/contract";
import type { EpochMs } from "../time";

/** Everything that the rules know about one home. */
export type HomeState = {
  home: HomeRecord;
  gateway: GatewayRecord | null;
  sensors: SensorRecord[];
};

export type HomeRecord = {
  id: string;
  ownerId: string;
  name: string;
  timezone: string;
  area: string | null;
  lat: number | null;
  lon: number | null;
  sirenSeconds: number;
  voiceWarnings: boolean;
  exitDelaySeconds: number;
  entryDelaySeconds: number;
  armState: ArmState;
  armChangedAt: EpochMs | null;
  exitDelayUntil: EpochMs | null;
  entryDelay: Readonly<EntryDelay> | null;
  /** The latest alarm of the sounding siren; null once it is silenced or has timed out. */
  sirenAlertId: string | null;
  /** When the gateway's siren stops by itself. A silence does not change it. */
  sirenTimeoutAt: EpochMs | null;
  /** The time of the last silence or disarm. */
  silencedAt: EpochMs | null;
  recentIncidents: readonly Readonly<Incident>[];
  watchOverPausedUntil: EpochMs | null;
  /** An outage that began within an hour of the last offline mail. It is mailed if it lasts. */
  deferredOfflineMail: Readonly<{ event: EventRecord; dueAt: EpochMs }> | null;
  /** At or before this record's earliest deadline, stored so that the sweep can use an index. */
  dueAt: EpochMs | null;
  createdAt: EpochMs;
};

/** `event` becomes an alarm at `until` unless the home is disarmed first. */
export type EntryDelay = { event: EventRecord; until: EpochMs };

/** One sounding of the siren. Its id is that of its first alarm. */
export type Incident = {
  id: string;
  startsAt: EpochMs;
  endsAt: EpochMs;
  eventTypes: readonly EventType[];
};

export type GatewayRecord = {
  /** The gateway link's `pairingId`. */
  id: string;
  homeId: string;
  serial: string;
  type: GatewayType;
  status: GatewayStatus;
  pairedAt: EpochMs;
  lastSeenAt: EpochMs | null;
  firmware: string | null;
  bootId: string | null;
  /** The last heartbeat's arrival time minus its `ts`. */
  clockOffsetMs: number;
  offlineMailedAt: EpochMs | null;
  /** Unacknowledged and failed commands, oldest first. Every "pending" flag derives from them. */
  commands: readonly Readonly<QueuedCommand>[];
};

export type QueuedCommand = {
  id: string;
  /** A command supersedes an earlier one with the same key. */
  key: string;
  body: GatewayCommandBody;
  createdAt: EpochMs;
  expiresAt: EpochMs | null;
  /** Set when the gateway acknowledged with an error; the command is then no longer sent. */
  error: string | null;
};

export type SensorRecord = {
  id: string;
  homeId: string;
  serial: string;
  name: string;
  location: string | null;
  status: SensorStatus;
  sensitivity: number;
  appliedSensitivity: number | null;
  entryDoor: boolean;
  watchOverHours: number;
  /** When watch-over was switched on or last resumed; null while it is off. */
  watchOverSince: EpochMs | null;
  /** When watch-over was last switched on or off, so that a backlog is judged by its own time. */
  watchOverChangedAt: EpochMs | null;
  /** Set from an inactivity alert until activity resumes. */
  inactivityAlert: Readonly<{ eventId: string; occurredAt: EpochMs }> | null;
  batteryPct: number | null;
  lowBatteryNotified: boolean;
  rssi: number | null;
  /** When `batteryPct` and `rssi` were measured, so that a backlog cannot overwrite them. */
  readingsAt: EpochMs | null;
  isOpen: boolean | null;
  openStateAt: EpochMs | null;
  lastLevel: number | null;
  lastLevelAt: EpochMs | null;
  lastReportAt: EpochMs | null;
  /** When a sensor that was lost during a gateway outage is notified, unless it reports first. */
  lostRecheckAt: EpochMs | null;
  lastActivityAt: EpochMs | null;
  lastActivityType: DetectionType | null;
  /** At or before this record's earliest deadline, stored so that the sweep can use an index. */
  dueAt: EpochMs | null;
  createdAt: EpochMs;
};

export type EventRecord = {
  id: string;
  homeId: string;
  type: EventType;
  level: number | null;
  occurredAt: EpochMs;
  receivedAt: EpochMs;
  /** Non-null exactly when the event is an alarm. */
  incidentId: string | null;
  sensorId: string | null;
  sensorName: string | null;
  userId: string | null;
  /** Not stored with the event, so that deleting an account also deletes its name. */
  userName: string | null;
  details: EventDetails;
  /** Identifies a repeat of the gateway message that made this event. */
  deduplicationKey: string | null;
};

/** The user on whose request a rule runs. */
export type Actor = { userId: string; displayName: string };
