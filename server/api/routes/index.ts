import type { Route } from "../route";
import { ACCOUNT_ROUTES } from "./account-routes";
import { HISTORY_ROUTES } from "./history-routes";
import { HOME_ROUTES } from "./home-routes";
import { MEMBER_ROUTES } from "./member-routes";
import { NOTIFICATION_ROUTES } from "./notification-routes";
import { WEATHER_ROUTES } from "./weather-routes";

export const APP_ROUTES: Route[] = [
  ...ACCOUNT_ROUTES,
  ...HOME_ROUTES,
  ...MEMBER_ROUTES,
  ...HISTORY_ROUTES,
  ...NOTIFICATION_ROUTES,
  ...WEATHER_ROUTES,
];
