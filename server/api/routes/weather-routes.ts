import type { Route } from "../route";

export const WEATHER_ROUTES: Route[] = [];
