import type { InferType } from "yup";
import {
  changePasswordSchema,
  magicSchema,
  pushTokenSchema,
  signInSchema,
  signUpSchema,
  updateProfileSchema,
  verifyEmailSchema,
} from "./schemas/account";
import { addSensorSchema, claimGatewaySchema, updateSensorSchema } from "./schemas/devices";
import { entryRecordsQuerySchema, historyQuerySchema, reviewAlertSchema } from "./schemas/history";
import {
  acceptInviteSchema,
  createHomeSchema,
  createInviteSchema,
  placeSearchSchema,
  updateHomeSchema,
  updatePreferencesSchema,
  watchOverPauseSchema,
} from "./schemas/home";
import type { Session, User } from "./wire/account";
import type { Alert } from "./wire/alerts";
import type { Gateway, Sensor } from "./wire/devices";
import type { EventPage } from "./wire/events";
import type { Dashboard, HomeSummary, HomeWithRole, Place } from "./wire/home";
import type { Invite, Member } from "./wire/members";
import type { Preferences, TestAlert } from "./wire/notifications";
import type { EntryRecords, SensorActivity } from "./wire/reports";
import type { IsoDateTime } from "./wire/time";

/** The response body of each app route. `undefined` is an empty 202 or 204; `string` is CSV. */
export type RouteResponses = {
  "POST /auth/signup": Session;
  "POST /auth/login": Session;
  "POST /auth/magic": Session | undefined;
  "POST /auth/verify": User;
  "POST /auth/verify/resend": undefined;
  "POST /auth/logout": undefined;
  "POST /auth/logout-all": undefined;
  "GET /me": User;
  "PATCH /me": User;
  "DELETE /me": undefined;
  "POST /me/password": User;
  "POST /push-tokens": undefined;
  "DELETE /push-tokens": undefined;
  "GET /places": { places: Place[] };
  "GET /homes": { homes: HomeSummary[]; serverTime: IsoDateTime };
  "POST /homes": HomeWithRole;
  "GET /homes/:homeId": Dashboard;
  "PATCH /homes/:homeId": HomeWithRole;
  "DELETE /homes/:homeId": undefined;
  "POST /homes/:homeId/gateway": Gateway;
  "DELETE /homes/:homeId/gateway": undefined;
  "POST /homes/:homeId/sensors": Sensor;
  "PATCH /sensors/:sensorId": Sensor;
  "DELETE /sensors/:sensorId": undefined;
  "GET /sensors/:sensorId/activity": SensorActivity;
  "POST /homes/:homeId/arm": HomeWithRole;
  "POST /homes/:homeId/disarm": HomeWithRole;
  "POST /homes/:homeId/walk-test": { startedAt: IsoDateTime; until: IsoDateTime };
  "POST /homes/:homeId/watch-over-pause": HomeWithRole;
  "DELETE /homes/:homeId/watch-over-pause": HomeWithRole;
  "GET /alerts/:alertId": Alert;
  "POST /alerts/:alertId/silence": Alert;
  "POST /alerts/:alertId/review": Alert;
  "GET /homes/:homeId/events": EventPage;
  "GET /homes/:homeId/events.csv": string;
  "GET /homes/:homeId/entry-records": EntryRecords;
  "GET /homes/:homeId/entry-records.csv": string;
  "POST /invites": Invite;
  "POST /invites/accept": HomeWithRole;
  "GET /homes/:homeId/invites": { invites: Invite[] };
  "DELETE /homes/:homeId/invites/:inviteId": undefined;
  "GET /homes/:homeId/members": { members: Member[] };
  "DELETE /homes/:homeId/members/:userId": undefined;
  "GET /homes/:homeId/preferences": Preferences;
  "PATCH /homes/:homeId/preferences": Preferences;
  "POST /homes/:homeId/test-alerts": TestAlert;
  "GET /homes/:homeId/test-alerts/:testAlertId": TestAlert;
};

export type RouteKey = keyof RouteResponses;

/** The schema of each route's input: the query string of a GET, otherwise the JSON body. */
export const ROUTE_SCHEMAS = {
  "POST /auth/signup": signUpSchema,
  "POST /auth/login": signInSchema,
  "POST /auth/magic": magicSchema,
  "POST /auth/verify": verifyEmailSchema,
  "PATCH /me": updateProfileSchema,
  "POST /me/password": changePasswordSchema,
  "POST /push-tokens": pushTokenSchema,
  "GET /places": placeSearchSchema,
  "POST /homes": createHomeSchema,
  "PATCH /homes/:homeId": updateHomeSchema,
  "POST /homes/:homeId/gateway": claimGatewaySchema,
  "POST /homes/:homeId/sensors": addSensorSchema,
  "PATCH /sensors/:sensorId": updateSensorSchema,
  "POST /homes/:homeId/watch-over-pause": watchOverPauseSchema,
  "POST /alerts/:alertId/review": reviewAlertSchema,
  "GET /homes/:homeId/events": historyQuerySchema,
  "GET /homes/:homeId/events.csv": historyQuerySchema,
  "GET /homes/:homeId/entry-records": entryRecordsQuerySchema,
  "GET /homes/:homeId/entry-records.csv": entryRecordsQuerySchema,
  "POST /invites": createInviteSchema,
  "POST /invites/accept": acceptInviteSchema,
  "PATCH /homes/:homeId/preferences": updatePreferencesSchema,
} as const satisfies Partial<Record<RouteKey, unknown>>;

export type RouteInput<Key extends RouteKey> = Key extends keyof typeof ROUTE_SCHEMAS
  ? InferType<(typeof ROUTE_SCHEMAS)[Key]>
  : undefined;

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

/** The path parameters of a route. Each is a UUID. */
export type RouteParams<Key extends RouteKey> = Record<ParamNames<Key>, string>;

/** The response header of the history CSV that holds the cursor of the next part. */
export const NEXT_CURSOR_HEADER = "x-next-cursor";
