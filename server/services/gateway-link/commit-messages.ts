import { setImmediate } from "node:timers/promises";
import { v7 as createId } from "uuid";
import { applyMessages, selectInvolvedState } from "../../domain/gateway-link/apply-messages";
import { resolveMessageTimes } from "../../domain/gateway-link/message-time";
import { isSensorReport, type ParsedMessage } from "../../domain/gateway-link/parse-message";
import { getArmHistoryStart } from "../../domain/home/arm-history";
import { beginDecision, endDecision } from "../../domain/home/deadlines";
import type { HomeStoreContext } from "../../infrastructure/postgres/home-store/home-transaction";
import {
  commitUnchangedHomes,
  type HomeSnapshot,
  readSnapshots,
  type SnapshotDecision,
  type SnapshotRequest,
} from "../../infrastructure/postgres/home-store/snapshots";
import { readArmHistory } from "../../infrastructure/postgres/queries/gateway-link";
import type { GatewayCredentials } from "../../infrastructure/secrets";
import type { SnapshotCache } from "./SnapshotCache";

/** `pool` is the gateway link's own. */
export type GatewayLinkContext = HomeStoreContext & { snapshotCache: SnapshotCache };

/** The valid messages of one HTTP request. `arrivalIndex` keeps a retry ahead of later requests. */
export type Submission = GatewayCredentials & { messages: ParsedMessage[]; arrivalIndex: number };

export type Receipt = { pairingId: string | null; unknownSensorMessages: ParsedMessage[] };

/** After `conflict`, nothing was stored: the home was locked or had changed since its snapshot. */
export type SubmissionResult = Receipt | "wrongSecret" | "conflict";

const UNPAIRED_RECEIPT: Receipt = { pairingId: null, unknownSensorMessages: [] };

/** Authenticates `submissions` and commits all their effects in one transaction. */
export async function commitSubmissions(
  context: GatewayLinkContext,
  submissions: Submission[],
): Promise<SubmissionResult[]> {
  const { pool, clock, snapshotCache, relayOutboxEntry } = context;
  const gatewaySubmissions = mergeSubmissions(submissions);
  const snapshots = await getSnapshots(context, gatewaySubmissions);
  // Read after the snapshots, so that one home's decisions are ordered in time.
  const now = clock.now();

  const receipts = new Map<string, Receipt>();
  const decisions: SnapshotDecision[] = [];
  for (const { secretHash, messages } of gatewaySubmissions) {
    const snapshot = snapshots.get(secretHash);
    if (!snapshot) continue;

    const { home, gateway, storedKeys, hasSubscribers } = snapshot;
    const timedMessages = resolveMessageTimes(gateway, messages);
    const earliestTime = Math.min(...timedMessages.map(({ occurredAt }) => occurredAt));
    const historyStart = getArmHistoryStart(home, earliestTime);
    const armHistory =
      historyStart === null ? [] : await readArmHistory(pool, home.id, historyStart);

    const decision = beginDecision(selectInvolvedState(snapshot, messages), now, createId);
    const history = { armHistory, storedKeys };
    const unknownSensorMessages = applyMessages(decision, timedMessages, history);
    receipts.set(secretHash, { pairingId: gateway.id, unknownSensorMessages });
    decisions.push({ snapshot, decision, changes: endDecision(decision), hasSubscribers });
  }

  const { newSnapshots, outboxEntry } = await commitUnchangedHomes(pool, decisions);
  if (decisions.length === 1 && decisions[0]?.hasSubscribers) await yieldToBroadcasts();
  if (outboxEntry) relayOutboxEntry(outboxEntry);
  for (const { snapshot, decision } of decisions) {
    const newSnapshot = newSnapshots.get(snapshot.secretHash);
    if (!newSnapshot) snapshotCache.recordConflict(snapshot.gateway.serial);
    else if (decision.newEvents.length > 0) snapshotCache.setSnapshot(newSnapshot);
    else snapshotCache.evictSnapshot(snapshot.gateway.serial);
  }
  return submissions.map(({ secretHash }): SubmissionResult => {
    const receipt = receipts.get(secretHash);
    if (receipt) return newSnapshots.has(secretHash) ? receipt : "conflict";
    return snapshots.has(secretHash) ? UNPAIRED_RECEIPT : "wrongSecret";
  });
}

/** Waits out the event loop's next poll, in which the commit's NOTIFY usually reaches the sockets. */
async function yieldToBroadcasts(): Promise<void> {
  await setImmediate();
  await setImmediate();
}

/** Returns one submission for each gateway, with its messages in order. */
function mergeSubmissions(submissions: Submission[]): Submission[] {
  const merged = new Map<string, Submission>();
  for (const submission of submissions.toSorted(
    (left, right) => left.arrivalIndex - right.arrivalIndex,
  )) {
    const messages = merged.get(submission.secretHash)?.messages.concat(submission.messages);
    merged.set(submission.secretHash, messages ? { ...submission, messages } : submission);
  }
  return [...merged.values()];
}

/** Maps each valid secret hash to a snapshot, cached if possible, or to null if it has no home. */
async function getSnapshots(
  { pool, snapshotCache }: GatewayLinkContext,
  submissions: Submission[],
): Promise<Map<string, HomeSnapshot | null>> {
  const snapshots = new Map<string, HomeSnapshot>();
  const requests: SnapshotRequest[] = [];
  for (const submission of submissions) {
    const snapshot = snapshotCache.getSnapshot(submission);
    if (snapshot) snapshots.set(submission.secretHash, snapshot);
    else requests.push(toSnapshotRequest(submission));
  }
  if (requests.length === 0) return snapshots;
  return new Map([...snapshots, ...(await readSnapshots(pool, requests))]);
}

function toSnapshotRequest({ serial, secretHash, messages }: Submission): SnapshotRequest {
  const reports = messages.filter(isSensorReport);
  const deduplicationKeys = reports.flatMap(({ deduplicationKey }) => deduplicationKey ?? []);
  return { serial, secretHash, deduplicationKeys };
}
