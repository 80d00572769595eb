import { getPreferences, updatePreferences } from "../../services/notifications/preferences";
import { createTestAlert, getTestAlert } from "../../services/notifications/test-alerts";
import { defineRoute, type Route } from "../route";

export const NOTIFICATION_ROUTES: Route[] = [
  defineRoute("GET /homes/:homeId/preferences", "member", getPreferences),
  defineRoute("PATCH /homes/:homeId/preferences", "member", updatePreferences),
  defineRoute("POST /homes/:homeId/test-alerts", "member", createTestAlert),
  defineRoute("GET /homes/:homeId/test-alerts/:testAlertId", "member", getTestAlert),
];
