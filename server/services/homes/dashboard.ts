import type { Dashboard } from "@sillwatch/contract";
import { toIsoDateTime } from "../../domain/time";
import { toGateway, toHome, toSensor } from "../../domain/views/home-view";
import { listVisibleWarnings, toWeatherWarning } from "../../domain/weather/warning";
import { listUnreviewedAlerts } from "../../infrastructure/postgres/queries/alerts";
import { readWeather } from "../../infrastructure/postgres/queries/weather";
import type { HomeCaller } from "../access";
import type { ServiceContext } from "../context";
import { localizeEvent } from "../history/localize-event";
import { getHomeState } from "./home-state";

const MAX_ALERT_COUNT = 20;

export async function getDashboard(
  context: ServiceContext,
  { homeId, role, language }: HomeCaller,
): Promise<Dashboard> {
  const { database, adapters, clock } = context;
  const [state, { weather, warnings }, alerts] = await Promise.all([
    getHomeState(context, homeId),
    readWeather(database, homeId),
    listUnreviewedAlerts(database, homeId, MAX_ALERT_COUNT),
  ]);
  const { home, gateway, sensors } = state;
  const now = clock.now();
  return {
    home: { ...toHome(state), role },
    gateway: gateway && toGateway(home, gateway, now),
    sensors: sensors.map((sensor) => toSensor(state, sensor)),
    weather,
    warnings: listVisibleWarnings(warnings, now).map((warning) => toWeatherWarning(home, warning)),
    alerts: alerts.map((row) => localizeEvent(row, language)),
    capabilities: { push: Boolean(adapters.push), weather: Boolean(adapters.weather) },
    serverTime: toIsoDateTime(now),
  };
}
