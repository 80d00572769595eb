import type pg from "pg";
import { applyMessages } from "../../domain/gateway-link/apply-messages";
import { resolveMessageTimes } from "../../domain/gateway-link/message-time";
import { isSensorReport, type ParsedMessage } from "../../domain/gateway-link/parse-message";
import { getArmHistoryStart } from "../../domain/home/arm-history";
import type { Clock } from "../../domain/ports/Clock";
import { runHomeTransaction } from "../../infrastructure/postgres/home-store/home-transaction";
import {
  readArmHistory,
  readSecretHashes,
  readStoredDeduplicationKeys,
} from "../../infrastructure/postgres/queries/gateway-link";
import type { GatewayCredentials } from "../../infrastructure/secrets";

/** The valid messages of one HTTP request. */
export type Submission = GatewayCredentials & { messages: ParsedMessage[] };

export type SubmissionResult = {
  isAuthenticated: boolean;
  pairingId: string | null;
  unknownSensorMessages: ReadonlySet<ParsedMessage>;
};

/** Authenticates `submissions` and commits all their effects in one transaction. */
export function commitSubmissions(
  pool: pg.Pool,
  clock: Clock,
  submissions: Submission[],
): Promise<SubmissionResult[]> {
  const serials = submissions.map(({ serial }) => serial);

  return runHomeTransaction(pool, clock, async ({ client, lockHomes }) => {
    // The statements run in this order, so the keys are read under the homes' locks.
    const [decisions, secretHashes, storedKeyRows] = await Promise.all([
      lockHomes("gatewaySerial", serials),
      readSecretHashes(client, serials),
      readStoredDeduplicationKeys(client, listDeduplicationKeys(submissions)),
    ]);
    const isAuthenticated = ({ serial, secretHash }: Submission): boolean =>
      secretHashes.get(serial) === secretHash;
    const messagesBySerial = groupMessagesBySerial(submissions.filter(isAuthenticated));
    const pairingIds = new Map<string, string>();
    const unknownSensorMessages = new Set<ParsedMessage>();

    for (const decision of decisions) {
      const { home, gateway } = decision.state;
      if (!gateway) continue;
      pairingIds.set(gateway.serial, gateway.id);

      const messages = resolveMessageTimes(gateway, messagesBySerial.get(gateway.serial) ?? []);
      const earliestTime = Math.min(...messages.map(({ occurredAt }) => occurredAt));
      const historyStart = getArmHistoryStart(home, earliestTime);
      const armHistory =
        historyStart === null ? [] : await readArmHistory(client, home.id, historyStart);
      const storedKeys = storedKeyRows
        .filter(({ homeId }) => homeId === home.id)
        .map(({ key }) => key);

      for (const message of applyMessages(decision, messages, { armHistory, storedKeys })) {
        unknownSensorMessages.add(message);
      }
    }

    return submissions.map((submission) => ({
      isAuthenticated: isAuthenticated(submission),
      pairingId: pairingIds.get(submission.serial) ?? null,
      unknownSensorMessages,
    }));
  });
}

function listDeduplicationKeys(submissions: Submission[]): string[] {
  return submissions
    .flatMap(({ messages }) => messages.filter(isSensorReport))
    .flatMap(({ deduplicationKey }) => deduplicationKey ?? []);
}

function groupMessagesBySerial(submissions: Submission[]): Map<string, ParsedMessage[]> {
  const messagesBySerial = new Map<string, ParsedMessage[]>();
  for (const { serial, messages } of submissions) {
    messagesBySerial.set(serial, messagesBySerial.get(serial)?.concat(messages) ?? messages);
  }
  return messagesBySerial;
}
