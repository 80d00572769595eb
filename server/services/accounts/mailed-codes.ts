import { CODE_LENGTHS, HOUR_MS, type Language, LIMITS, MINUTE_MS } from "@sillwatch/contract";
import { RefusalError } from "../../domain/RefusalError";
import { queueMail } from "../../infrastructure/jobs/queue-mail";
import type { Database } from "../../infrastructure/postgres/database";
import {
  type CodeScope,
  deleteMailedCodes,
  insertMailedCode,
  recordCodeAttempt,
} from "../../infrastructure/postgres/queries/mailed-codes";
import { createRandomCode, DIGITS, hashSecret } from "../../infrastructure/secrets";
import type { ServiceContext } from "../context";
import { consumeQuota } from "./quota";

const CODE_LIFETIME_MS = LIMITS.mailedCodeLifetimeMinutes * MINUTE_MS;

/**
 * Stores a new code and queues its mail. Returns false if the address is at its hourly limit.
 * Earlier codes stay valid, because mail can arrive late or out of order.
 */
export async function queueCodeMail(
  { clock }: ServiceContext,
  transaction: Database,
  { email, purpose }: CodeScope,
  language: Language,
): Promise<boolean> {
  const now = clock.now();
  const quota = { key: `mail:email:${email}`, limit: LIMITS.mailedCodesPerHour, windowMs: HOUR_MS };
  if (!(await consumeQuota(transaction, quota, now))) return false;

  const code = createRandomCode(DIGITS, CODE_LENGTHS.mailedCode);
  const codeHash = hashCode(email, code);
  const expiresAt = now + CODE_LIFETIME_MS;
  await insertMailedCode(transaction, { email, purpose, codeHash, attemptCount: 0, expiresAt });
  await queueMail(transaction, { kind: purpose, to: email, language, code, expiresAt });
  return true;
}

export function sendMailedCode(
  context: ServiceContext,
  scope: CodeScope,
  language: Language,
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const isQueued = await queueCodeMail(context, transaction, scope, language);
    if (!isQueued) throw new RefusalError("tooManyMailedCodes");
  });
}

/** Spends `code`, and the scope's other codes, in one transaction with `apply`. */
export async function redeemMailedCode<Result>(
  { database, clock }: ServiceContext,
  scope: CodeScope,
  code: string,
  apply: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const result = await database.transaction().execute(async (transaction) => {
    const validHashes = await recordCodeAttempt(transaction, scope, clock.now());
    // Throwing here would roll back the count of this attempt.
    if (!validHashes.includes(hashCode(scope.email, code))) return null;
    await deleteMailedCodes(transaction, scope);
    return apply(transaction);
  });
  if (result === null) throw new RefusalError("wrongMailedCode", "code");
  return result;
}

function hashCode(email: string, code: string): string {
  return hashSecret(`${email}.${code}`);
}
