import type { Route } from "../route";

export const ACCOUNT_ROUTES: Route[] = [];
