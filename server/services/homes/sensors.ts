import type { RouteInput, RouteResponses, Sensor } from "@sillwatch/contract";
import {
  changeSensorSettings,
  getSensor,
  pairSensor,
  requestWalkTest,
  unpairSensor,
} from "../../domain/home/sensor-settings";
import { toIsoDateTime } from "../../domain/time";
import { toSensor } from "../../domain/views/home-view";
import type { HomeCaller } from "../access";
import type { ServiceContext } from "../context";
import { updateHome } from "./home-state";

export function addSensor(
  context: ServiceContext,
  { homeId }: HomeCaller,
  input: RouteInput<"POST /homes/:homeId/sensors">,
): Promise<Sensor> {
  return updateHome(context, homeId, (decision) => {
    const sensor = pairSensor(decision, input);
    return toSensor(decision.state, sensor);
  });
}

export function updateSensor(
  context: ServiceContext,
  { homeId }: HomeCaller,
  { sensorId, ...changes }: { sensorId: string } & RouteInput<"PATCH /sensors/:sensorId">,
): Promise<Sensor> {
  return updateHome(context, homeId, (decision) => {
    const sensor = getSensor(decision.state, sensorId);
    changeSensorSettings(decision, sensor, changes);
    return toSensor(decision.state, sensor);
  });
}

export function removeSensor(
  context: ServiceContext,
  { homeId }: HomeCaller,
  { sensorId }: { sensorId: string },
): Promise<void> {
  return updateHome(context, homeId, (decision) =>
    unpairSensor(decision, getSensor(decision.state, sensorId)),
  );
}

export function startWalkTest(
  context: ServiceContext,
  { homeId }: HomeCaller,
): Promise<RouteResponses["POST /homes/:homeId/walk-test"]> {
  return updateHome(context, homeId, (decision) => {
    const until = requestWalkTest(decision);
    return { startedAt: toIsoDateTime(decision.now), until: toIsoDateTime(until) };
  });
}
