import { api } from "@/store/api/api";
import {
  defineRoute,
  type HomeArgs,
  patchOnAccepted,
  provideHomeTag,
} from "@/store/api/endpoint-helpers";

const membersTag = provideHomeTag("Members");

export const membersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMembers: build.query({
      ...defineRoute("GET /homes/:homeId/members", ({ members }) => members),
      providesTags: membersTag,
    }),
    removeMember: build.mutation({
      ...defineRoute("DELETE /homes/:homeId/members/:userId"),
      invalidatesTags: membersTag,
    }),
    leaveHome: build.mutation({
      ...defineRoute("DELETE /homes/:homeId/members/:userId"),
      onQueryStarted: patchOnAccepted((_result: null, { homeId }: HomeArgs) => [
        { name: "home:removed", payload: { homeId } },
      ]),
    }),
    getInvites: build.query({
      ...defineRoute("GET /homes/:homeId/invites", ({ invites }) => invites),
      providesTags: membersTag,
    }),
    createInvite: build.mutation({ ...defineRoute("POST /invites"), invalidatesTags: membersTag }),
    revokeInvite: build.mutation({
      ...defineRoute("DELETE /homes/:homeId/invites/:inviteId"),
      invalidatesTags: membersTag,
    }),
  }),
});

export const {
  useGetMembersQuery,
  useRemoveMemberMutation,
  useLeaveHomeMutation,
  useGetInvitesQuery,
  useCreateInviteMutation,
  useRevokeInviteMutation,
} = membersApi;
