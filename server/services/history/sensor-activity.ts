import { DAY_MS, type SensorActivity } from "@sillwatch/contract";
import { getDailyActivity } from "../../domain/history/daily-activity";
import { type ActivityHistory, getPeriodAdvice, listPauses } from "../../domain/history/quiet-gaps";
import { getSensor } from "../../domain/home/sensor-settings";
import { toIsoDateTime } from "../../domain/time";
import {
  findFirstActivityAt,
  listPauseEvents,
  readActivityBuckets,
} from "../../infrastructure/postgres/queries/sensor-activity";
import { addDays, getLocalDay, toLocalTime } from "../../infrastructure/time-zones";
import type { HomeCaller } from "../access";
import type { ServiceContext } from "../context";
import { getHomeState } from "../homes/home-state";

const HISTORY_DAY_COUNT = 14;

export async function getSensorActivity(
  context: ServiceContext,
  { homeId }: HomeCaller,
  { sensorId }: { sensorId: string },
): Promise<SensorActivity> {
  const { database, clock } = context;
  const state = await getHomeState(context, homeId);
  const sensor = getSensor(state, sensorId);
  const { timezone, watchOverPausedUntil } = state.home;
  const now = clock.now();

  const firstActivityAt = await findFirstActivityAt(database, sensor);
  const startsAt = Math.max(firstActivityAt ?? now, now - HISTORY_DAY_COUNT * DAY_MS);
  const history: ActivityHistory = {
    range: { startsAt, endsAt: now },
    buckets: await readActivityBuckets(database, sensor, startsAt),
    pauses: listPauses(await listPauseEvents(database, homeId), watchOverPausedUntil ?? now),
  };
  const today = toLocalTime(now, timezone).date;
  const days = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
    getLocalDay(addDays(today, index + 1 - HISTORY_DAY_COUNT), timezone),
  );
  return {
    sensorId,
    ...getDailyActivity(history, days, (time) => toLocalTime(time, timezone)),
    ...getPeriodAdvice(history),
    serverTime: toIsoDateTime(now),
  };
}
