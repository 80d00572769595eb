import type { Route } from "../route";

export const MEMBER_ROUTES: Route[] = [];
