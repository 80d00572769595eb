import { DAY_MS, SECOND_MS } from "@sillwatch/contract";
import type { EpochMs } from "../time";
import { isAlarmOrInactivity, type NoticeEvent } from "./notice";

/** The retry delay doubles from one second up to these. */
const MAX_RETRY_DELAYS_MS = {
  urgentPush: 2 * SECOND_MS,
  routinePush: 15 * SECOND_MS,
  mail: 30 * SECOND_MS,
};

export type RetryClass = keyof typeof MAX_RETRY_DELAYS_MS;

/** About five minutes of urgent retries. A failure that lasts longer is retried like a routine one. */
const MAX_URGENT_RETRY_COUNT = 150;

const ALERT_RETRY_PERIOD_MS = 7 * DAY_MS;
const ROUTINE_RETRY_PERIOD_MS = DAY_MS;

/** `retryCount` is the number of retries made so far. */
export function getRetryDelayMs(retryClass: RetryClass, retryCount: number): number {
  if (retryClass === "urgentPush" && retryCount > MAX_URGENT_RETRY_COUNT) {
    return MAX_RETRY_DELAYS_MS.routinePush;
  }
  return Math.min(2 ** retryCount * SECOND_MS, MAX_RETRY_DELAYS_MS[retryClass]);
}

/** A test alert reports its first attempt, and is never retried. */
export function isRetryable(event: NoticeEvent, now: EpochMs): boolean {
  if (event.type === "test") return false;
  const periodMs = isAlarmOrInactivity(event) ? ALERT_RETRY_PERIOD_MS : ROUTINE_RETRY_PERIOD_MS;
  return now < event.receivedAt + periodMs;
}
