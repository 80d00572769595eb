import { DAY_MS, MINUTE_MS } from "@sillwatch/contract";
import { createInvalidateBroadcast } from "../../domain/broadcast";
import type { EpochMs } from "../../domain/time";
import { publishBroadcasts } from "../../infrastructure/postgres/broadcast-channel";
import type { Database } from "../../infrastructure/postgres/database";
import { deleteExpiredRows } from "../../infrastructure/postgres/queries/expired-rows";
import { markInvitesExpired } from "../../infrastructure/postgres/queries/invites";
import { expireSessions, lockIdleSessionIds } from "../../infrastructure/postgres/queries/sessions";
import type { SweepTask } from "../SweepLoop";
import { disconnectSessions, SESSION_IDLE_TIMEOUT_MS } from "./sessions";

const BATCH_SIZE = 200;

/** For this long after its expiry, an invite's code is refused with its reason, not as unknown. */
const INVITE_RETENTION_MS = 90 * DAY_MS;

export const ACCOUNT_EXPIRY_TASK: SweepTask = {
  name: "account_expiry",
  intervalMs: MINUTE_MS,
  async runBatch({ database, clock }) {
    const now = clock.now();
    const rowCounts = [
      await endIdleSessions(database, now),
      await expireInvites(database, now),
      await deleteExpiredRows(database, "invites", now - INVITE_RETENTION_MS, BATCH_SIZE),
      await deleteExpiredRows(database, "mailedCodes", now, BATCH_SIZE),
      await deleteExpiredRows(database, "rateLimitHits", now, BATCH_SIZE),
    ];
    return rowCounts.some((rowCount) => rowCount >= BATCH_SIZE);
  },
};

/** Pushes continue, because a relative who only waits for alerts may not open the app for months. */
function endIdleSessions(database: Database, now: EpochMs): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const cutoff = now - SESSION_IDLE_TIMEOUT_MS;
    const sessionIds = await lockIdleSessionIds(transaction, cutoff, BATCH_SIZE);
    if (sessionIds.length === 0) return 0;

    await expireSessions(transaction, sessionIds);
    await disconnectSessions(transaction, sessionIds);
    return sessionIds.length;
  });
}

function expireInvites(database: Database, now: EpochMs): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const homeIds = await markInvitesExpired(transaction, now, BATCH_SIZE);
    await publishBroadcasts(transaction, homeIds.map(createInvalidateBroadcast));
    return homeIds.length;
  });
}
