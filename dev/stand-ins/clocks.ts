import type { Clock } from "@sillwatch/server";

export interface AdjustableClock extends Clock {
  advance(durationMs: number): void;
}

/** Stands still between calls of `advance`. */
export class FrozenClock implements AdjustableClock {
  constructor(private timeMs: number) {}

  now(): number {
    return this.timeMs;
  }

  advance(durationMs: number): void {
    this.timeMs += durationMs;
  }
}

/** Runs with the system clock, `offsetMs` ahead of it. */
export class OffsetClock implements AdjustableClock {
  constructor(public offsetMs: number = 0) {}

  now(): number {
    return Date.now() + this.offsetMs;
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
