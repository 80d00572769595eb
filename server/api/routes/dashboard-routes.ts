import { getAlert, silenceAlert } from "../../services/alerts/alerts";
import { reviewAlert } from "../../services/alerts/review";
import { getDashboard } from "../../services/homes/dashboard";
import { defineRoute, type Route } from "../route";

export const DASHBOARD_ROUTES: Route[] = [
  defineRoute("GET /homes/:homeId", "member", getDashboard),
  defineRoute("GET /alerts/:alertId", "member", getAlert),
  defineRoute("POST /alerts/:alertId/silence", "member", silenceAlert),
  defineRoute("POST /alerts/:alertId/review", "member", reviewAlert),
];
