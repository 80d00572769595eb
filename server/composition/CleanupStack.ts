type Cleanup = () => unknown;

/** Releases resources in the reverse of the order in which they were opened. */
export class CleanupStack {
  readonly #cleanups: Cleanup[] = [];
  #closed: Promise<void> | undefined;

  constructor(private readonly reportError: (error: unknown) => void) {}

  add(cleanup: Cleanup): void {
    this.#cleanups.push(cleanup);
  }

  /** Runs each cleanup once, however often it is called and whether or not another one fails. */
  close(): Promise<void> {
    this.#closed ??= this.#runCleanups();
    return this.#closed;
  }

  async #runCleanups(): Promise<void> {
    for (const cleanup of this.#cleanups.toReversed()) {
      try {
        await cleanup();
      } catch (error) {
        this.reportError(error);
      }
    }
  }
}
