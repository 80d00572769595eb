import { buildAppLink, type Invite } from "@sillwatch/contract";
import { RefusalError } from "../RefusalError";
import { type EpochMs, toIsoDateTime } from "../time";
import type { InviteRecord } from "./records";

/** Compares `expiresAt` too, because the sweep updates `status` some time after it. */
export function assertInviteUsable({ status, expiresAt }: InviteRecord, now: EpochMs): void {
  if (status === "accepted") throw new RefusalError("inviteUsed", "code");
  if (status === "revoked") throw new RefusalError("inviteRevoked", "code");
  if (status === "expired" || expiresAt <= now) throw new RefusalError("inviteExpired", "code");
}

export function toInvite(invite: InviteRecord, publicUrl: string): Invite {
  return {
    ...invite,
    expiresAt: toIsoDateTime(invite.expiresAt),
    link: buildAppLink(publicUrl, { screen: "invite", code: invite.code }),
  };
}
