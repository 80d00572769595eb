export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type Range = { readonly min: number; readonly max: number };

/** Inclusive bounds of user input. Text lengths count Unicode code points. */
export const RANGES = {
  passwordLength: { min: 8, max: 128 },
  displayNameLength: { min: 1, max: 40 },
  homeNameLength: { min: 1, max: 40 },
  areaLength: { min: 1, max: 120 },
  sensorNameLength: { min: 1, max: 30 },
  sensorLocationLength: { min: 1, max: 40 },
  reviewNoteLength: { min: 1, max: 280 },
  sensitivity: { min: 1, max: 5 },
  watchOverHours: { min: 1, max: 72 },
  sirenSeconds: { min: 30, max: 300 },
  exitDelaySeconds: { min: 0, max: 240 },
  entryDelaySeconds: { min: 0, max: 120 },
  historyPageSize: { min: 1, max: 200 },
} as const satisfies Record<string, Range>;

export const CODE_LENGTHS = { serial: 12, pairingCode: 6, mailedCode: 8, inviteCode: 8 } as const;

export const LIMITS = {
  bodyBytes: 128 * 1024,
  emailLength: 254,
  pushTokenLength: 2_048,
  sensorsPerHome: 100,
  membersPerHome: 200,
  ownedHomesPerUser: 200,
  invitesPerUserPerDay: 50,
  callsPerMinute: 600,
  anonymousCallsPerMinute: 120,
  failedAttempts: 10,
  failedAttemptWindowMinutes: 15,
  mailedCodesPerHour: 5,
  testAlertsPerHour: 10,
  mailedCodeAttempts: 5,
  mailedCodeLifetimeMinutes: 10,
  inviteLifetimeDays: 7,
  sessionIdleDays: 90,
  gatewayMessagesPerRequest: 200,
  commandWaitSeconds: 55,
  csvRows: 10_000,
  retentionMonths: 13,
  watchOverPauseDays: 365,
} as const;

export const DEFAULTS = {
  sensitivity: 3,
  watchOverHours: 24,
  sirenSeconds: 120,
  exitDelaySeconds: 60,
  entryDelaySeconds: 30,
  historyPageSize: 50,
} as const;

export const HEARTBEAT_INTERVAL_MS = MINUTE_MS;
export const GATEWAY_OFFLINE_AFTER_MS = 5 * MINUTE_MS;
export const SENSOR_LOST_AFTER_MS = DAY_MS;
export const WEATHER_REFRESH_INTERVAL_MS = 30 * MINUTE_MS;
export const WALK_TEST_DURATION_MS = 10 * MINUTE_MS;
export const LOW_BATTERY_BELOW_PCT = 20;

/** Returns the lowest vibration `level` that the gateway reports at `sensitivity`. */
export function getVibrationThreshold(sensitivity: number): number {
  return 6 - sensitivity;
}
