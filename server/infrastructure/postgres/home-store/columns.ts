import type {
  EventRecord,
  GatewayRecord,
  HomeRecord,
  SensorRecord,
} from "../../../domain/home/state";

type SqlType = "uuid" | "text" | "smallint" | "bigint" | "float8" | "boolean" | "json";

/** The SQL type of each field of a record. The compiler rejects a missing or unknown field. */
export type Columns<Row = Record<string, unknown>> = Record<keyof Row & string, SqlType>;

export const HOME_COLUMNS: Columns<HomeRecord> = {
  id: "uuid",
  ownerId: "uuid",
  name: "text",
  timezone: "text",
  area: "text",
  lat: "float8",
  lon: "float8",
  sirenSeconds: "smallint",
  voiceWarnings: "boolean",
  exitDelaySeconds: "smallint",
  entryDelaySeconds: "smallint",
  armState: "text",
  armChangedAt: "bigint",
  exitDelayUntil: "bigint",
  entryDelay: "json",
  sirenAlertId: "uuid",
  sirenTimeoutAt: "bigint",
  silencedAt: "bigint",
  recentIncidents: "json",
  watchOverPausedUntil: "bigint",
  deferredOfflineMail: "json",
  dueAt: "bigint",
  createdAt: "bigint",
};

export const GATEWAY_COLUMNS: Columns<GatewayRecord> = {
  id: "uuid",
  homeId: "uuid",
  serial: "text",
  type: "text",
  status: "text",
  pairedAt: "bigint",
  lastSeenAt: "bigint",
  firmware: "text",
  bootId: "text",
  clockOffsetMs: "bigint",
  offlineMailedAt: "bigint",
  commands: "json",
};

export const SENSOR_COLUMNS: Columns<SensorRecord> = {
  id: "uuid",
  homeId: "uuid",
  serial: "text",
  name: "text",
  location: "text",
  status: "text",
  sensitivity: "smallint",
  appliedSensitivity: "smallint",
  entryDoor: "boolean",
  watchOverHours: "smallint",
  watchOverSince: "bigint",
  watchOverChangedAt: "bigint",
  inactivityAlert: "json",
  batteryPct: "smallint",
  lowBatteryNotified: "boolean",
  rssi: "smallint",
  readingsAt: "bigint",
  isOpen: "boolean",
  openStateAt: "bigint",
  lastLevel: "smallint",
  lastLevelAt: "bigint",
  lastReportAt: "bigint",
  lostRecheckAt: "bigint",
  lastActivityAt: "bigint",
  lastActivityType: "text",
  dueAt: "bigint",
  createdAt: "bigint",
};

export const EVENT_COLUMNS: Columns<Omit<EventRecord, "userName">> = {
  id: "uuid",
  homeId: "uuid",
  type: "text",
  level: "smallint",
  occurredAt: "bigint",
  receivedAt: "bigint",
  incidentId: "uuid",
  sensorId: "uuid",
  sensorName: "text",
  userId: "uuid",
  details: "json",
  deduplicationKey: "text",
};
