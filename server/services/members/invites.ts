import {
  CODE_LENGTHS,
  DAY_MS,
  type HomeWithRole,
  type Invite,
  LIMITS,
  type RouteInput,
} from "@sillwatch/contract";
import { assertInviteUsable, toInvite } from "../../domain/accounts/invite";
import type { InviteRecord } from "../../domain/accounts/records";
import { createInvalidateBroadcast } from "../../domain/broadcast";
import { RefusalError } from "../../domain/RefusalError";
import { toHome } from "../../domain/views/home-view";
import { queueMail } from "../../infrastructure/jobs/queue-mail";
import type { Database } from "../../infrastructure/postgres/database";
import {
  findInviteByCode,
  insertInvite,
  lockInvite,
  readPendingInvites,
  updateInviteStatus,
} from "../../infrastructure/postgres/queries/invites";
import {
  countMembers,
  insertMembership,
  isMember,
} from "../../infrastructure/postgres/queries/members";
import { findUserByEmail } from "../../infrastructure/postgres/queries/users";
import { createRandomCode, UNAMBIGUOUS_CHARACTERS } from "../../infrastructure/secrets";
import type { Caller, HomeCaller } from "../access";
import { limitFailedAttempts } from "../accounts/attempt-limit";
import { consumeQuota } from "../accounts/quota";
import type { ServiceContext } from "../context";
import { updateHome } from "../homes/home-state";

const INVITE_LIFETIME_MS = LIMITS.inviteLifetimeDays * DAY_MS;
const INVITE_QUOTA = { limit: LIMITS.invitesPerUserPerDay, windowMs: DAY_MS };

export function createInvite(
  context: ServiceContext,
  { homeId, userId, displayName, language }: HomeCaller,
  { email }: RouteInput<"POST /invites">,
): Promise<Invite> {
  return updateHome(context, homeId, async ({ now, createId, state, broadcasts }, transaction) => {
    await assertBelowMemberLimit(transaction, homeId);
    const quota = { ...INVITE_QUOTA, key: `invite:user:${userId}` };
    if (!(await consumeQuota(transaction, quota, now))) throw new RefusalError("tooManyInvites");

    const invite = await insertWithUniqueCode(transaction, {
      id: createId(),
      homeId,
      email,
      status: "pending",
      expiresAt: now + INVITE_LIFETIME_MS,
    });
    const recipient = await findUserByEmail(transaction, email);
    await queueMail(transaction, {
      kind: "invite",
      to: email,
      language: recipient?.language ?? language,
      code: invite.code,
      expiresAt: invite.expiresAt,
      homeName: state.home.name,
      inviterName: displayName,
    });
    broadcasts.push(createInvalidateBroadcast(homeId));
    return toInvite(invite, context.publicUrl);
  });
}

/** Any signed-in user can use a code, whichever address it was sent to. */
export async function acceptInvite(
  context: ServiceContext,
  { userId }: Caller,
  { code }: RouteInput<"POST /invites/accept">,
): Promise<HomeWithRole> {
  const match = await limitFailedAttempts(context, [`invite-code:user:${userId}`], () =>
    findInviteByCode(context.database, code),
  );
  if (!match) throw new RefusalError("inviteNotFound", "code");
  const { homeId } = match;

  return updateHome(context, homeId, async ({ now, state, broadcasts }, transaction) => {
    if (await isMember(transaction, homeId, userId))
      throw new RefusalError("alreadyMember", "code");
    const invite = await lockInvite(transaction, homeId, match.id);
    if (!invite) throw new RefusalError("inviteNotFound", "code");
    assertInviteUsable(invite, now);
    await assertBelowMemberLimit(transaction, homeId);

    await updateInviteStatus(transaction, invite.id, "accepted");
    await insertMembership(transaction, { homeId, userId, role: "member", joinedAt: now });
    broadcasts.push({ kind: "memberAdded", homeId, userId }, createInvalidateBroadcast(homeId));
    return { ...toHome(state), role: "member" };
  });
}

export async function listInvites(
  { database, clock, publicUrl }: ServiceContext,
  { homeId }: HomeCaller,
): Promise<{ invites: Invite[] }> {
  const records = await readPendingInvites(database, homeId, clock.now());
  return { invites: records.map((record) => toInvite(record, publicUrl)) };
}

export function revokeInvite(
  context: ServiceContext,
  { homeId }: HomeCaller,
  { inviteId }: { inviteId: string },
): Promise<void> {
  return updateHome(context, homeId, async ({ broadcasts }, transaction) => {
    const invite = await lockInvite(transaction, homeId, inviteId);
    if (!invite) throw new RefusalError("notFound");
    if (invite.status === "accepted") throw new RefusalError("inviteNotRevocable");
    await updateInviteStatus(transaction, inviteId, "revoked");
    broadcasts.push(createInvalidateBroadcast(homeId));
  });
}

async function assertBelowMemberLimit(transaction: Database, homeId: string): Promise<void> {
  const memberCount = await countMembers(transaction, homeId);
  if (memberCount >= LIMITS.membersPerHome) throw new RefusalError("memberLimit");
}

async function insertWithUniqueCode(
  transaction: Database,
  values: Omit<InviteRecord, "code">,
): Promise<InviteRecord> {
  const code = createRandomCode(UNAMBIGUOUS_CHARACTERS, CODE_LENGTHS.inviteCode);
  const invite = await insertInvite(transaction, { ...values, code });
  return invite ?? insertWithUniqueCode(transaction, values);
}
