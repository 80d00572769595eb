import { DAY_MS, type HomeWithRole, SECOND_MS } from "@sillwatch/contract";
import { patchDashboard } from "@/domain/patches/patch-dashboard";
import { patchHomes } from "@/domain/patches/patch-homes";
import { api } from "@/store/api/api";
import {
  defineRoute,
  type HomeArgs,
  patchOnAccepted,
  provideHomeTag,
} from "@/store/api/endpoint-helpers";

const storeHome = patchOnAccepted((home: HomeWithRole) => [{ name: "home:update", payload: home }]);

const addHome = patchOnAccepted(({ id }: HomeWithRole) => [
  { name: "home:added", payload: { homeId: id } },
]);

export const homesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHomes: build.query({
      ...defineRoute("GET /homes", ({ homes }, messages) => messages.reduce(patchHomes, homes)),
      providesTags: ["Homes"],
    }),
    getDashboard: build.query({
      ...defineRoute("GET /homes/:homeId", (dashboard, messages) =>
        messages.reduce(patchDashboard, dashboard),
      ),
      providesTags: provideHomeTag("Dashboard"),
      // Realtime messages keep a closed home's dashboard current, so it reopens without a wait.
      keepUnusedDataFor: DAY_MS / SECOND_MS,
    }),
    searchPlaces: build.mutation(defineRoute("GET /places", ({ places }) => places)),
    createHome: build.mutation({ ...defineRoute("POST /homes"), onQueryStarted: addHome }),
    acceptInvite: build.mutation({
      ...defineRoute("POST /invites/accept"),
      onQueryStarted: addHome,
    }),
    updateHome: build.mutation({
      ...defineRoute("PATCH /homes/:homeId"),
      onQueryStarted: storeHome,
    }),
    deleteHome: build.mutation({
      ...defineRoute("DELETE /homes/:homeId"),
      onQueryStarted: patchOnAccepted((_result: null, { homeId }: HomeArgs) => [
        { name: "home:removed", payload: { homeId } },
      ]),
    }),
    arm: build.mutation({ ...defineRoute("POST /homes/:homeId/arm"), onQueryStarted: storeHome }),
    disarm: build.mutation({
      ...defineRoute("POST /homes/:homeId/disarm"),
      onQueryStarted: storeHome,
    }),
    pauseWatchOver: build.mutation({
      ...defineRoute("POST /homes/:homeId/watch-over-pause"),
      onQueryStarted: storeHome,
    }),
    resumeWatchOver: build.mutation({
      ...defineRoute("DELETE /homes/:homeId/watch-over-pause"),
      onQueryStarted: storeHome,
    }),
  }),
});

export const selectHomesQuery = homesApi.endpoints.getHomes.select();

export const {
  useGetHomesQuery,
  useGetDashboardQuery,
  useSearchPlacesMutation,
  useCreateHomeMutation,
  useAcceptInviteMutation,
  useUpdateHomeMutation,
  useDeleteHomeMutation,
  useArmMutation,
  useDisarmMutation,
  usePauseWatchOverMutation,
  useResumeWatchOverMutation,
} = homesApi;
