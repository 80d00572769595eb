import { weakMapMemoize } from "@reduxjs/toolkit";
import {
  type Dashboard,
  type Home,
  type HomeEvent,
  isSensorGuarding,
  isSensorLeftOpen,
  SECOND_MS,
  type Sensor,
} from "@sillwatch/contract";
import type { RealtimeMessage } from "@/domain/ports/Realtime";
import type { Tag, TagType } from "@/store/api/api";
import { homesApi, selectHomesQuery } from "@/store/api/homes-api";
import { selectServerOffsetMs } from "@/store/slices/clock-slice";
import type { RootState } from "@/store/types";

const HOMES_TAG: Tag = { type: "Homes" };
const MAX_EVENT_AGE_MS = 5 * SECOND_MS;

const getDashboardSelector = weakMapMemoize((homeId: string) =>
  homesApi.endpoints.getDashboard.select({ homeId }),
);

/** Returns the queries that `message` affects in ways that only the server can compute. */
export function getStaleTags({ name, payload }: RealtimeMessage, state: RootState): Tag[] {
  switch (name) {
    case "home:added":
      return [HOMES_TAG];
    case "home:invalidate":
      return [HOMES_TAG, ...createTags(payload.homeId, ["Dashboard", "Alert", "Members"])];
    case "home:update":
      return hasTimezoneChanged(payload, state)
        ? [{ type: "Activity" }, ...createTags(payload.id, ["Alert", "History", "EntryRecords"])]
        : [];
    case "sensor:update":
      return mayChangeHomeList(payload, state) ? [HOMES_TAG] : [];
    case "event:new":
      return [...getEventTags(payload), ...(mayClockBeAhead(payload, state) ? [HOMES_TAG] : [])];
    case "event:update":
      // Only the server knows which older alerts remain unreviewed after a review.
      return [...getEventTags(payload), HOMES_TAG, { type: "Dashboard", id: payload.homeId }];
    default:
      return [];
  }
}

function getEventTags({ homeId, sensorId, alarm }: HomeEvent): Tag[] {
  const tags = createTags(homeId, alarm ? ["EntryRecords", "Alert"] : ["EntryRecords"]);
  return sensorId === null ? tags : [...tags, { type: "Activity", id: sensorId }];
}

function hasTimezoneChanged(home: Home, state: RootState): boolean {
  return selectDashboard(state, home.id)?.home.timezone !== home.timezone;
}

/** The home list shows only whether a home has any guarding or open sensor, and not how many. */
function mayChangeHomeList(sensor: Sensor, state: RootState): boolean {
  const home = selectHomesQuery(state).data?.find(({ id }) => id === sensor.homeId);
  const cachedSensors = selectDashboard(state, sensor.homeId)?.sensors ?? [];
  const knownSensors = [sensor, ...cachedSensors.filter(({ id }) => id !== sensor.id)];
  return (
    knownSensors.some(isSensorGuarding) !== Boolean(home?.guardingSensorCount) ||
    knownSensors.some(isSensorLeftOpen) !== Boolean(home?.openSensorCount)
  );
}

/** A clock that has jumped ahead hides a sounding siren, and only a response can set it back. */
function mayClockBeAhead({ receivedAt }: HomeEvent, state: RootState): boolean {
  return Date.now() + selectServerOffsetMs(state) - Date.parse(receivedAt) > MAX_EVENT_AGE_MS;
}

function selectDashboard(state: RootState, homeId: string): Dashboard | undefined {
  return getDashboardSelector(homeId)(state).data;
}

function createTags(id: string, types: TagType[]): Tag[] {
  return types.map((type) => ({ type, id }));
}
