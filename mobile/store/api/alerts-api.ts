import type { Alert } from "@sillwatch/contract";
import { patchAlert } from "@/domain/patches/patch-alert";
import type { RealtimeMessage } from "@/domain/ports/Realtime";
import { api } from "@/store/api/api";
import { defineRoute, patchOnAccepted } from "@/store/api/endpoint-helpers";

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAlert: build.query({
      ...defineRoute("GET /alerts/:alertId", (alert, messages) =>
        messages.reduce(patchAlert, alert),
      ),
      providesTags: (alert) => [{ type: "Alert", id: alert?.homeId }],
    }),
    silenceAlarm: build.mutation({
      ...defineRoute("POST /alerts/:alertId/silence"),
      onQueryStarted: patchOnAccepted(toGatewayMessages),
    }),
    reviewAlert: build.mutation({
      ...defineRoute("POST /alerts/:alertId/review"),
      onQueryStarted: patchOnAccepted((alert: Alert) => [{ name: "event:update", payload: alert }]),
    }),
  }),
});

export const { useGetAlertQuery, useSilenceAlarmMutation, useReviewAlertMutation } = alertsApi;

function toGatewayMessages({ gateway }: Alert): RealtimeMessage[] {
  return gateway ? [{ name: "gateway:status", payload: gateway }] : [];
}
