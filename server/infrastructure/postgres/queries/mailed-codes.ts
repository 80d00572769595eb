import { LIMITS } from "@sillwatch/contract";
import type { MailedCodeRecord } from "../../../domain/accounts/records";
import type { EpochMs } from "../../../domain/time";
import type { Database } from "../database";
import { lockKey } from "./advisory-lock";

export type CodeScope = Pick<MailedCodeRecord, "email" | "purpose">;

export async function insertMailedCode(
  transaction: Database,
  mailedCode: MailedCodeRecord,
): Promise<void> {
  await transaction.insertInto("mailedCodes").values(mailedCode).execute();
}

/** Counts one attempt against each valid code of the scope, and returns those codes' hashes. */
export async function recordCodeAttempt(
  transaction: Database,
  { email, purpose }: CodeScope,
  now: EpochMs,
): Promise<string[]> {
  // Concurrent updates of several rows could otherwise lock them in opposite orders.
  await lockKey(transaction, `code-attempt:${email}`);
  const rows = await transaction
    .updateTable("mailedCodes")
    .set((expression) => ({ attemptCount: expression("attemptCount", "+", 1) }))
    .where("email", "=", email)
    .where("purpose", "=", purpose)
    .where("expiresAt", ">", now)
    .where("attemptCount", "<", LIMITS.mailedCodeAttempts)
    .returning("codeHash")
    .execute();
  return rows.map(({ codeHash }) => codeHash);
}

export async function deleteMailedCodes(
  transaction: Database,
  { email, purpose }: CodeScope,
): Promise<void> {
  await transaction
    .deleteFrom("mailedCodes")
    .where("email", "=", email)
    .where("purpose", "=", purpose)
    .execute();
}
