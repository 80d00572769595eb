import { api } from "@/store/api/api";
import { defineRoute, provideHomeTag } from "@/store/api/endpoint-helpers";

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    registerPushToken: build.mutation({
      ...defineRoute("POST /push-tokens"),
      invalidatesTags: ["Members"],
    }),
    unregisterPushToken: build.mutation({
      ...defineRoute("DELETE /push-tokens"),
      invalidatesTags: ["Members"],
    }),
    getNotificationPreferences: build.query({
      ...defineRoute("GET /homes/:homeId/preferences"),
      providesTags: provideHomeTag("Preferences"),
    }),
    updateNotificationPreferences: build.mutation({
      ...defineRoute("PATCH /homes/:homeId/preferences"),
      invalidatesTags: (_preferences, _error, { homeId }) => [
        { type: "Preferences", id: homeId },
        { type: "Members", id: homeId },
      ],
      /** The switch moves at once, and moves back if the write fails. */
      async onQueryStarted({ homeId, push, mail }, { dispatch, queryFulfilled }): Promise<void> {
        const patch = dispatch(
          notificationsApi.util.updateQueryData(
            "getNotificationPreferences",
            { homeId },
            (draft) => {
              Object.assign(draft.push, push);
              Object.assign(draft.mail, mail);
            },
          ),
        );
        await queryFulfilled.catch(patch.undo);
      },
    }),
    sendTestAlert: build.mutation(defineRoute("POST /homes/:homeId/test-alerts")),
    getTestAlert: build.query(defineRoute("GET /homes/:homeId/test-alerts/:testAlertId")),
  }),
});

export const {
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
  useSendTestAlertMutation,
} = notificationsApi;
