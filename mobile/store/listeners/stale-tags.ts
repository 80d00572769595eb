import {
  type Dashboard,
  type Home,
  type HomeEvent,
  isSensorGuarding,
  type Sensor,
} from "@sillwatch/contract";
import type { RealtimeMessage } from "@/domain/ports/Realtime";
import type { Tag, TagType } from "@/store/api/api";
import { homesApi } from "@/store/api/homes-api";
import type { RootState } from "@/store/types";

const HOMES_TAG: Tag = { type: "Homes" };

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
      return mayChangeGuardingCount(payload, state) ? [HOMES_TAG] : [];
    case "event:new":
    case "event:update":
      return getEventTags(payload);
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

function mayChangeGuardingCount(sensor: Sensor, state: RootState): boolean {
  const previous = selectDashboard(state, sensor.homeId)?.sensors.find(
    ({ id }) => id === sensor.id,
  );
  return previous === undefined || isSensorGuarding(previous) !== isSensorGuarding(sensor);
}

function selectDashboard(state: RootState, homeId: string): Dashboard | undefined {
  return homesApi.endpoints.getDashboard.select({ homeId })(state).data;
}

function createTags(id: string, types: TagType[]): Tag[] {
  return types.map((type) => ({ type, id }));
}
