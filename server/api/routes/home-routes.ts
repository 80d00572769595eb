import { armHome, disarmHome } from "../../domain/home/arming";
import { resumeWatchOver } from "../../domain/home/watch-over";
import { claimGateway, removeGateway } from "../../services/homes/gateways";
import { applyHomeRule } from "../../services/homes/home-state";
import { createHome, deleteHome, listHomes, updateHomeSettings } from "../../services/homes/homes";
import { addSensor, removeSensor, startWalkTest, updateSensor } from "../../services/homes/sensors";
import { pauseWatchOverUntil } from "../../services/homes/watch-over-pause";
import { defineRoute, type Route } from "../route";

export const HOME_ROUTES: Route[] = [
  defineRoute("GET /homes", "user", listHomes),
  defineRoute("POST /homes", "user", createHome),
  defineRoute("PATCH /homes/:homeId", "owner", updateHomeSettings),
  defineRoute("DELETE /homes/:homeId", "owner", deleteHome),
  defineRoute("POST /homes/:homeId/arm", "member", (context, caller) =>
    applyHomeRule(context, caller, armHome),
  ),
  defineRoute("POST /homes/:homeId/disarm", "member", (context, caller) =>
    applyHomeRule(context, caller, disarmHome),
  ),
  defineRoute("POST /homes/:homeId/gateway", "owner", claimGateway),
  defineRoute("DELETE /homes/:homeId/gateway", "owner", removeGateway),
  defineRoute("POST /homes/:homeId/sensors", "owner", addSensor),
  defineRoute("PATCH /sensors/:sensorId", "owner", updateSensor),
  defineRoute("DELETE /sensors/:sensorId", "owner", removeSensor),
  defineRoute("POST /homes/:homeId/walk-test", "owner", startWalkTest),
  defineRoute("POST /homes/:homeId/watch-over-pause", "owner", pauseWatchOverUntil),
  defineRoute("DELETE /homes/:homeId/watch-over-pause", "owner", (context, caller) =>
    applyHomeRule(context, caller, resumeWatchOver),
  ),
];
