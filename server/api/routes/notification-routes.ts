import type { Route } from "../route";

export const NOTIFICATION_ROUTES: Route[] = [];
