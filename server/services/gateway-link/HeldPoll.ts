/** The waiting state of one long poll. A change signalled while nothing waits is remembered. */
export class HeldPoll {
  #hasChanged = false;
  #hasEnded = false;
  #wake: (() => void) | undefined;
  readonly #timer: NodeJS.Timeout;

  constructor(timeoutMs: number) {
    this.#timer = setTimeout(() => this.end(), timeoutMs);
  }

  /** Resolves with true after a change, or with false once the poll has ended. */
  async waitForChange(): Promise<boolean> {
    if (!this.#hasChanged && !this.#hasEnded) {
      await new Promise<void>((resolve) => {
        this.#wake = resolve;
      });
    }
    this.#hasChanged = false;
    return !this.#hasEnded;
  }

  signalChange(): void {
    this.#hasChanged = true;
    this.#wake?.();
  }

  end(): void {
    clearTimeout(this.#timer);
    this.#hasEnded = true;
    this.#wake?.();
  }
}
