import type {
  Alert,
  Dashboard,
  Gateway,
  HomeEvent,
  HomeSummary,
  Sensor,
} from "@sillwatch/contract";

export const NOW_MS = Date.parse("2027-03-02T03:00:00.000Z");

export const toIsoTime = (secondsFromNow: number) =>
  new Date(NOW_MS + secondsFromNow * 1000).toISOString();

export const USER = {
  id: "user-1",
  email: "owner@example.com",
  displayName: "Owner",
  createdAt: toIsoTime(0),
  emailVerified: true,
  hasPassword: true,
  language: "en" as const,
};

export const createHome = (fields: Partial<HomeSummary> = {}) =>
  ({
    id: "home-1",
    name: "Maple Street",
    timezone: "Asia/Tokyo",
    role: "owner",
    armState: "armed",
    armPending: false,
    armError: null,
    entryDelayUntil: null,
    gatewayStatus: "online",
    guardingSensorCount: 2,
    openSensorCount: 0,
    sirenUntil: null,
    sirenAlertId: null,
    ...fields,
  }) as HomeSummary;

export const createGateway = (fields: Partial<Gateway> = {}) =>
  ({
    id: "gateway-1",
    homeId: "home-1",
    status: "online",
    lastSeenAt: null,
    sirenActive: false,
    sirenUntil: null,
    sirenAlertId: null,
    ...fields,
  }) as Gateway;

export const createSensor = (fields: Partial<Sensor> = {}) =>
  ({ id: "sensor-1", homeId: "home-1", status: "ok", watchOver: false, ...fields }) as Sensor;

export const createEvent = (fields: Partial<HomeEvent> = {}): HomeEvent => ({
  id: "event-1",
  homeId: "home-1",
  type: "open",
  severity: 3,
  level: null,
  occurredAt: toIsoTime(0),
  receivedAt: toIsoTime(0),
  alarm: false,
  delayed: false,
  incidentId: null,
  sensorId: null,
  sensorName: null,
  userId: null,
  userName: null,
  reviewedBy: null,
  reviewedByName: null,
  reviewedAt: null,
  reviewNote: null,
  details: {},
  ...fields,
});

export const createEventAt = (seconds: number, fields: Partial<HomeEvent> = {}) =>
  createEvent({ id: `at-${seconds}`, occurredAt: toIsoTime(seconds), ...fields });

export const createAlert = (event: HomeEvent) =>
  ({ ...event, gateway: createGateway(), incidentEvents: [event], sirenActive: true }) as Alert;

export const createDashboard = (fields: Partial<Dashboard> = {}): Dashboard => ({
  home: createHome(),
  gateway: createGateway(),
  sensors: [createSensor(), createSensor({ id: "sensor-2" })],
  weather: null,
  warnings: [],
  alerts: [],
  capabilities: { push: true, weather: true },
  serverTime: new Date().toISOString(),
  ...fields,
});
