import type { InviteStatus } from "@sillwatch/contract";
import { sql } from "kysely";
import type { InviteRecord } from "../../../domain/accounts/records";
import type { EpochMs } from "../../../domain/time";
import type { Database } from "../database";

/** Returns undefined if another invite has the same code. */
export function insertInvite(
  transaction: Database,
  invite: InviteRecord,
): Promise<InviteRecord | undefined> {
  return transaction
    .insertInto("invites")
    .values(invite)
    .onConflict((conflict) => conflict.column("code").doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function findInviteByCode(
  database: Database,
  code: string,
): Promise<InviteRecord | null> {
  const query = database.selectFrom("invites").selectAll().where("code", "=", code);
  return (await query.executeTakeFirst()) ?? null;
}

export function lockInvite(
  transaction: Database,
  homeId: string,
  inviteId: string,
): Promise<InviteRecord | undefined> {
  return transaction
    .selectFrom("invites")
    .selectAll()
    .where("homeId", "=", homeId)
    .where("id", "=", inviteId)
    .forUpdate()
    .executeTakeFirst();
}

/** Returns the newest first. */
export function readPendingInvites(
  database: Database,
  homeId: string,
  now: EpochMs,
): Promise<InviteRecord[]> {
  return database
    .selectFrom("invites")
    .selectAll()
    .where("homeId", "=", homeId)
    .where("status", "=", "pending")
    .where("expiresAt", ">", now)
    .orderBy("id", "desc")
    .execute();
}

export async function updateInviteStatus(
  transaction: Database,
  inviteId: string,
  status: InviteStatus,
): Promise<void> {
  await transaction.updateTable("invites").set({ status }).where("id", "=", inviteId).execute();
}

/** Marks up to `limit` overdue invites as expired, and returns the `homeId` of each. */
export async function markInvitesExpired(
  transaction: Database,
  now: EpochMs,
  limit: number,
): Promise<string[]> {
  const overdueIds = transaction
    .selectFrom("invites")
    .select("id")
    .where("status", "=", "pending")
    .where("expiresAt", "<=", now)
    .orderBy("expiresAt")
    .limit(limit)
    .forUpdate()
    .skipLocked();
  const rows = await transaction
    .updateTable("invites")
    .set({ status: "expired" })
    .where(sql<boolean>`id = any(array(${overdueIds}))`)
    .returning("homeId")
    .execute();
  return rows.map(({ homeId }) => homeId);
}
