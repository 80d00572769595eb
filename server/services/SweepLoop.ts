import type { ServiceContext } from "./context";

export type SweepRun = {
  signal: AbortSignal;
  /** False for a call of the server's `sweep()`, which must postpone nothing. */
  isScheduled: boolean;
};

export type SweepTask = {
  name: string;
  /** The pause between two runs, in real time. */
  intervalMs: number;
  /** Commits one bounded batch of what is due. Returns whether more may be due. */
  runBatch(context: ServiceContext, run: SweepRun): Promise<boolean>;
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
    this.sweep({ isScheduled: true })
      .catch((error: unknown) => this.context.log.warn({ err: error }, `Sweep ${name} failed`))
      .finally(() => {
        if (this.#abortController.signal.aborted) return;
        this.#timer = setTimeout(() => this.start(), intervalMs);
      });
  }

  /** Waits for a run in progress, then runs batches until nothing is due. */
  sweep({ isScheduled }: Pick<SweepRun, "isScheduled">): Promise<void> {
    const { signal } = this.#abortController;
    const run = this.#lastRun.then(() => this.#runBatches({ signal, isScheduled }));
    this.#lastRun = Promise.allSettled([run]);
    return run;
  }

  async close(): Promise<void> {
    this.#abortController.abort();
    clearTimeout(this.#timer);
    await this.#lastRun;
  }

  async #runBatches(run: SweepRun): Promise<void> {
    let hasMore = true;
    while (hasMore && !run.signal.aborted) hasMore = await this.task.runBatch(this.context, run);
    this.#lastFinishedAt = performance.now();
  }
}
