import type { ServiceContext } from "./context";

export type SweepTask = {
  name: string;
  /** The pause between two runs, in real time. */
  intervalMs: number;
  /** Commits one bounded batch of what is due. Returns whether more may be due. */
  runBatch(context: ServiceContext, signal: AbortSignal): Promise<boolean>;
};

/** Runs one task repeatedly. Each task has its own loop, so a slow one delays no other. */
export class SweepLoop {
  readonly #abortController = new AbortController();
  #lastRun: Promise<unknown> = Promise.resolve();
  #lastFinishedAt = performance.now();
  #timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly context: ServiceContext,
    readonly task: SweepTask,
  ) {}

  /** The real time since a run last ended with nothing due. */
  get lagMs(): number {
    return performance.now() - this.#lastFinishedAt;
  }

  start(): void {
    const { name, intervalMs } = this.task;
    this.sweep()
      .catch((error: unknown) => this.context.log.warn({ err: error }, `Sweep ${name} failed`))
      .finally(() => {
        if (this.#abortController.signal.aborted) return;
        this.#timer = setTimeout(() => this.start(), intervalMs);
      });
  }

  /** Waits for a run in progress, then runs batches until nothing is due. */
  sweep(): Promise<void> {
    const run = this.#lastRun.then(() => this.#runBatches());
    this.#lastRun = Promise.allSettled([run]);
    return run;
  }

  async close(): Promise<void> {
    this.#abortController.abort();
    clearTimeout(this.#timer);
    await this.#lastRun;
  }

  async #runBatches(): Promise<void> {
    const { signal } = this.#abortController;
    let hasMore = true;
    while (hasMore && !signal.aborted) hasMore = await this.task.runBatch(this.context, signal);
    this.#lastFinishedAt = performance.now();
  }
}
