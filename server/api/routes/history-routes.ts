import type { Route } from "../route";

export const HISTORY_ROUTES: Route[] = [];
