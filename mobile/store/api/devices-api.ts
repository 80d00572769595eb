import type { Sensor } from "@sillwatch/contract";
import { api } from "@/store/api/api";
import {
  createInvalidation,
  defineRoute,
  type HomeArgs,
  patchOnAccepted,
} from "@/store/api/endpoint-helpers";

const storeSensor = patchOnAccepted((sensor: Sensor) => [
  { name: "sensor:update", payload: sensor },
]);

export const devicesApi = api.injectEndpoints({
  endpoints: (build) => ({
    claimGateway: build.mutation({
      ...defineRoute("POST /homes/:homeId/gateway"),
      onQueryStarted: patchOnAccepted((gateway) => [{ name: "gateway:status", payload: gateway }]),
    }),
    removeGateway: build.mutation({
      ...defineRoute("DELETE /homes/:homeId/gateway"),
      onQueryStarted: patchOnAccepted((_result: null, { homeId }: HomeArgs) => [
        createInvalidation(homeId),
      ]),
    }),
    addSensor: build.mutation({
      ...defineRoute("POST /homes/:homeId/sensors"),
      onQueryStarted: storeSensor,
    }),
    updateSensor: build.mutation({
      ...defineRoute("PATCH /sensors/:sensorId"),
      onQueryStarted: storeSensor,
    }),
    removeSensor: build.mutation({
      ...defineRoute("DELETE /sensors/:sensorId"),
      invalidatesTags: ["Dashboard", "Homes"],
    }),
    getSensorActivity: build.query({
      ...defineRoute("GET /sensors/:sensorId/activity"),
      providesTags: (_activity, _error, { sensorId }) => [{ type: "Activity", id: sensorId }],
    }),
    startWalkTest: build.mutation(defineRoute("POST /homes/:homeId/walk-test")),
  }),
});

export const {
  useClaimGatewayMutation,
  useRemoveGatewayMutation,
  useAddSensorMutation,
  useUpdateSensorMutation,
  useRemoveSensorMutation,
  useGetSensorActivityQuery,
  useStartWalkTestMutation,
} = devicesApi;
