import { MINUTE_MS, SECOND_MS } from "@sillwatch/contract";
import type { Clock } from "../domain/ports/Clock";
import { type RefusalCode, RefusalError } from "../domain/RefusalError";
import type { EpochMs } from "../domain/time";

/** A key is forgotten only after this many others have called, so never one near its limit. */
const GENERATION_KEY_COUNT = 10_000;

type CallWindow = { endsAt: EpochMs; callCount: number };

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
  /** Two generations, which cost a heartbeat much less than an LRU cache's evictions. */
  #windows = new Map<string, CallWindow>();
  #olderWindows = new Map<string, CallWindow>();

  constructor(
    private readonly clock: Clock,
    private readonly callsPerMinute: number,
    private readonly refusalCode: RefusalCode,
  ) {}

  /** Throws a CallLimitError when `key` is past its limit. */
  countCall(key: string): void {
    const now = this.clock.now();
    let window = this.#windows.get(key) ?? this.#olderWindows.get(key);
    if (!window || window.endsAt <= now) window = { endsAt: now + MINUTE_MS, callCount: 0 };
    this.#windows.set(key, window);
    if (this.#windows.size >= GENERATION_KEY_COUNT) {
      this.#olderWindows = this.#windows;
      this.#windows = new Map();
    }

    window.callCount += 1;
    if (window.callCount > this.callsPerMinute) {
      throw new CallLimitError(this.refusalCode, Math.ceil((window.endsAt - now) / SECOND_MS));
    }
  }
}
