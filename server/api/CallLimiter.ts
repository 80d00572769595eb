import { MINUTE_MS, SECOND_MS } from "@sillwatch/contract";
import { LRUCache } from "lru-cache";
import type { Clock } from "../domain/ports/Clock";
import { type RefusalCode, RefusalError } from "../domain/RefusalError";
import type { EpochMs } from "../domain/time";

/** A key near its limit is recently used, so eviction only forgets quiet keys. */
const MAX_TRACKED_KEY_COUNT = 10_000;

export class CallLimitError extends RefusalError {
  constructor(
    code: RefusalCode,
    readonly retryAfterSeconds: number,
  ) {
    super(code);
  }
}

/** Counts calls a minute for each key, in this process. */
export class CallLimiter {
  readonly #windows = new LRUCache<string, { endsAt: EpochMs; callCount: number }>({
    max: MAX_TRACKED_KEY_COUNT,
  });

  constructor(
    private readonly clock: Clock,
    private readonly callsPerMinute: number,
    private readonly refusalCode: RefusalCode,
  ) {}

  /** Throws a CallLimitError when `key` is past its limit. */
  countCall(key: string): void {
    const now = this.clock.now();
    const window = this.#windows.get(key);
    if (!window || window.endsAt <= now) {
      this.#windows.set(key, { endsAt: now + MINUTE_MS, callCount: 1 });
      return;
    }
    window.callCount += 1;
    if (window.callCount > this.callsPerMinute) {
      throw new CallLimitError(this.refusalCode, Math.ceil((window.endsAt - now) / SECOND_MS));
    }
  }
}
