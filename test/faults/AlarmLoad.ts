import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { type HomeFixture, waitUntil } from "../harness";

export const LOAD_HOME_COUNT = 6;

const MESSAGES_PER_REQUEST = 10;

/** Keeps each gateway below its 600 calls a minute. */
const REQUEST_INTERVAL_MS = 110;

/** Posts impacts from every home. Like firmware, it repeats each request until it is answered 200. */
export class AlarmLoad {
  readonly acknowledgedIds: string[] = [];
  /** Every status that was answered. A request that failed in the network has none. */
  readonly statuses = new Set<number>();
  private state: "running" | "finishing" | "aborted" = "running";
  private readonly finished: Promise<unknown>;

  constructor(homes: Pick<HomeFixture, "rawGateway" | "sensor">[]) {
    this.finished = Promise.all(homes.map((home) => this.runGateway(home)));
  }

  /** Resolves once `messageCount` more messages have been acknowledged. */
  async waitForProgress(messageCount: number = 250): Promise<void> {
    const targetCount = this.acknowledgedIds.length + messageCount;
    await waitUntil(() => this.acknowledgedIds.length >= targetCount, "more acknowledgements");
  }

  /** Sends no new messages, and resolves once the unanswered ones are acknowledged. */
  async finish(): Promise<void> {
    this.state = "finishing";
    await this.finished;
  }

  abort(): void {
    this.state = "aborted";
  }

  private async runGateway({ rawGateway, sensor }: Pick<HomeFixture, "rawGateway" | "sensor">) {
    let pendingIds: string[] = [];
    while (this.state === "running" || (this.state === "finishing" && pendingIds.length > 0)) {
      if (pendingIds.length === 0) {
        pendingIds = Array.from({ length: MESSAGES_PER_REQUEST }, () => randomUUID());
      }
      const messages = pendingIds.map((id) => ({ id, type: "impact", sensor: sensor.serial }));
      const response = await rawGateway.postEvents(messages).catch(() => null);
      if (response) this.statuses.add(response.status);
      if (response?.status === 200) this.acknowledgedIds.push(...pendingIds.splice(0));
      await sleep(REQUEST_INTERVAL_MS);
    }
  }
}
