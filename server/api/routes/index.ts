import type { Route } from "../route";
import { ACCOUNT_ROUTES } from "./account-routes";
import { DASHBOARD_ROUTES } from "./dashboard-routes";
import { HISTORY_ROUTES } from "./history-routes";
import { HOME_ROUTES } from "./home-routes";
import { MEMBER_ROUTES } from "./member-routes";
import { NOTIFICATION_ROUTES } from "./notification-routes";

export const APP_ROUTES: Route[] = [
  ...ACCOUNT_ROUTES,
  ...HOME_ROUTES,
  ...MEMBER_ROUTES,
  ...HISTORY_ROUTES,
  ...NOTIFICATION_ROUTES,
  ...DASHBOARD_ROUTES,
];
