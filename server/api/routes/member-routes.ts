import {
  acceptInvite,
  createInvite,
  listInvites,
  revokeInvite,
} from "../../services/members/invites";
import { listMembers, removeMember } from "../../services/members/members";
import { defineRoute, type Route } from "../route";

export const MEMBER_ROUTES: Route[] = [
  defineRoute("POST /invites", "owner", createInvite),
  defineRoute("POST /invites/accept", "user", acceptInvite),
  defineRoute("GET /homes/:homeId/invites", "owner", listInvites),
  defineRoute("DELETE /homes/:homeId/invites/:inviteId", "owner", revokeInvite),
  defineRoute("GET /homes/:homeId/members", "member", listMembers),
  defineRoute("DELETE /homes/:homeId/members/:userId", "member", removeMember),
];
