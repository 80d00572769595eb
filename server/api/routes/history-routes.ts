import { getHistoryPage } from "../../services/history/event-pages";
import { defineRoute, type Route } from "../route";

export const HISTORY_ROUTES: Route[] = [
  defineRoute("GET /homes/:homeId/events", "member", getHistoryPage),
];
