import { SECOND_MS } from "@sillwatch/contract";
import type { GatewayRecord } from "../home/state";
import type { EpochMs } from "../time";
import type { Heartbeat, ParsedMessage } from "./parse-message";

const LIVE_TOLERANCE_MS = 3 * SECOND_MS;

type GatewayClock = Pick<GatewayRecord, "clockOffsetMs" | "pairedAt">;

/** `occurredAt` is in server time; `clockOffsetMs` is the gateway's offset after `message`. */
export type TimedMessage = { message: ParsedMessage; occurredAt: EpochMs; clockOffsetMs: number };

export function getClockOffsetMs({ receivedAt, sentAt }: Heartbeat): number | null {
  return sentAt === null ? null : receivedAt - sentAt;
}

/** Gives each message its server time. A heartbeat corrects the messages that follow it. */
export function resolveMessageTimes(
  { clockOffsetMs: initialOffsetMs, pairedAt }: GatewayClock,
  messages: readonly ParsedMessage[],
): TimedMessage[] {
  let clockOffsetMs = initialOffsetMs;
  return messages.map((message) => {
    if (message.type === "heartbeat") clockOffsetMs = getClockOffsetMs(message) ?? clockOffsetMs;
    const occurredAt = resolveOccurredAt({ clockOffsetMs, pairedAt }, message);
    return { message, occurredAt, clockOffsetMs };
  });
}

/** A live message, or one whose `ts` cannot be true, takes its arrival time. */
function resolveOccurredAt(clock: GatewayClock, { sentAt, receivedAt }: ParsedMessage): EpochMs {
  if (sentAt === null || sentAt < clock.pairedAt) return receivedAt;
  const correctedAt = sentAt + clock.clockOffsetMs;
  if (correctedAt < clock.pairedAt) return receivedAt;
  const isLive =
    Math.abs(receivedAt - sentAt) <= LIVE_TOLERANCE_MS ||
    correctedAt >= receivedAt - LIVE_TOLERANCE_MS;
  return isLive ? receivedAt : correctedAt;
}
