import type pg from "pg";
import { applyMessages } from "../../domain/gateway-link/apply-messages";
import { resolveMessageTimes } from "../../domain/gateway-link/message-time";
import { isSensorReport, type ParsedMessage } from "../../domain/gateway-link/parse-message";
import { getArmHistoryStart } from "../../domain/home/arm-history";
import type { Clock } from "../../domain/ports/Clock";
import { runHomeTransaction } from "../../infrastructure/postgres/home-store/home-transaction";
import { lockGatewayHomeStates } from "../../infrastructure/postgres/home-store/lock-states";
import { readArmHistory } from "../../infrastructure/postgres/queries/gateway-link";
import type { GatewayCredentials } from "../../infrastructure/secrets";

/** The valid messages of one HTTP request. */
export type Submission = GatewayCredentials & { messages: ParsedMessage[] };

export type Receipt = { pairingId: string | null; unknownSensorMessages: ParsedMessage[] };

/** After `homeLocked`, nothing was stored, and the submission can be tried again. */
export type SubmissionResult = Receipt | "wrongSecret" | "homeLocked";

/** Authenticates `submissions` and commits all their effects in one transaction. */
export function commitSubmissions(
  pool: pg.Pool,
  clock: Clock,
  submissions: Submission[],
): Promise<SubmissionResult[]> {
  const allMessages = submissions.flatMap(({ messages }) => messages);
  const reports = allMessages.filter(isSensorReport);
  const deduplicationKeys = reports.flatMap(({ deduplicationKey }) => deduplicationKey ?? []);
  // A report involves only its own sensor; a heartbeat or an acknowledgement can involve any.
  const hasOnlyReports = reports.length === allMessages.length;
  const sensorSerials = hasOnlyReports ? reports.map(({ sensorSerial }) => sensorSerial) : null;

  return runHomeTransaction(pool, clock, async ({ client, beginDecisions }) => {
    const scope = { sensorSerials, deduplicationKeys };
    const { gateways, states } = await lockGatewayHomeStates(client, submissions, scope);
    const gatewaysBySecretHash = new Map(gateways.map((gateway) => [gateway.secretHash, gateway]));
    const messagesBySerial = groupMessagesBySerial(
      submissions.filter(({ secretHash }) => gatewaysBySecretHash.has(secretHash)),
    );
    const receiptsBySerial = new Map<string, Receipt>();

    for (const [index, decision] of beginDecisions(states).entries()) {
      const { home, gateway } = decision.state;
      if (!gateway) continue;

      const messages = resolveMessageTimes(gateway, messagesBySerial.get(gateway.serial) ?? []);
      const earliestTime = Math.min(...messages.map(({ occurredAt }) => occurredAt));
      const historyStart = getArmHistoryStart(home, earliestTime);
      const armHistory =
        historyStart === null ? [] : await readArmHistory(client, home.id, historyStart);
      const storedKeys = states[index]?.storedKeys ?? [];

      const unknownSensorMessages = applyMessages(decision, messages, { armHistory, storedKeys });
      receiptsBySerial.set(gateway.serial, { pairingId: gateway.id, unknownSensorMessages });
    }

    return submissions.map(({ serial, secretHash }): SubmissionResult => {
      const gateway = gatewaysBySecretHash.get(secretHash);
      if (!gateway) return "wrongSecret";
      if (gateway.homeId === null) return { pairingId: null, unknownSensorMessages: [] };
      return receiptsBySerial.get(serial) ?? "homeLocked";
    });
  });
}

function groupMessagesBySerial(submissions: Submission[]): Map<string, ParsedMessage[]> {
  const messagesBySerial = new Map<string, ParsedMessage[]>();
  for (const { serial, messages } of submissions) {
    messagesBySerial.set(serial, messagesBySerial.get(serial)?.concat(messages) ?? messages);
  }
  return messagesBySerial;
}
