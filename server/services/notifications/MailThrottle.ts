import { setTimeout as delay } from "node:timers/promises";

/** One transaction queues this many notices only when they arise faster than they are committed. */
const SURGE_NOTICE_COUNT = 10;

/** A surge ends this long after its last large job. */
const SURGE_TIMEOUT_MS = 50;

export const MAX_MAIL_DELAY_MS = 1_000;

/** Slows mail during a surge of pushes, because one mail takes the CPU time of about ten alarms. */
export class MailThrottle {
  #surgeEndsAt = 0;

  recordPushJob(noticeCount: number): void {
    if (noticeCount >= SURGE_NOTICE_COUNT) this.#surgeEndsAt = performance.now() + SURGE_TIMEOUT_MS;
  }

  /** Resolves when there is no surge, or after MAX_MAIL_DELAY_MS, so that mail never stops. */
  async yieldToPushes(): Promise<void> {
    const deadline = performance.now() + MAX_MAIL_DELAY_MS;
    while (performance.now() < Math.min(this.#surgeEndsAt, deadline)) await delay(SURGE_TIMEOUT_MS);
  }
}
