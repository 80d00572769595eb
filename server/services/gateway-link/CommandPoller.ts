import type { GatewayCommandsResponse } from "@sillwatch/contract";
import type pg from "pg";
import type { Broadcast } from "../../domain/broadcast";
import { listDeliverableCommands } from "../../domain/home/commands";
import type { Clock } from "../../domain/ports/Clock";
import { RefusalError } from "../../domain/RefusalError";
import { Batcher } from "../../infrastructure/Batcher";
import type { BroadcastSubscriber } from "../../infrastructure/postgres/BroadcastListener";
import {
  type CommandQueue,
  readCommandQueues,
} from "../../infrastructure/postgres/queries/gateway-link";
import type { GatewayCredentials } from "../../infrastructure/secrets";
import type { HeldPoll } from "./HeldPoll";

const MAX_BATCH_READ_COUNT = 500;

/** Handles GET /gateway/commands. A held poll uses no database connection. */
export class CommandPoller implements BroadcastSubscriber {
  readonly #pollsBySerial = new Map<string, Set<HeldPoll>>();
  readonly #reader: Batcher<string, CommandQueue | undefined>;
  #isClosed = false;

  constructor(
    pool: pg.Pool,
    private readonly clock: Clock,
  ) {
    this.#reader = new Batcher({
      async processBatch(serials) {
        const queues = await readCommandQueues(pool, serials);
        const queuesBySerial = new Map(queues.map((queue) => [queue.serial, queue]));
        return serials.map((serial) => queuesBySerial.get(serial));
      },
      maxBatchSize: MAX_BATCH_READ_COUNT,
    });
  }

  /** Resolves when there is a command, the pairing changes, or `poll` ends. */
  async pollCommands(
    credentials: GatewayCredentials,
    poll: HeldPoll,
  ): Promise<GatewayCommandsResponse> {
    if (this.#isClosed) poll.end();
    // Registered before the first read, so that no change between the read and the wait is missed.
    const polls = this.#pollsBySerial.get(credentials.serial) ?? new Set();
    this.#pollsBySerial.set(credentials.serial, polls.add(poll));
    try {
      let response = await this.#readCommands(credentials);
      const { pairingId } = response;
      while (response.commands.length === 0 && response.pairingId === pairingId) {
        const hasChanged = await poll.waitForChange();
        if (!hasChanged) break;
        response = await this.#readCommands(credentials);
      }
      return response;
    } finally {
      poll.end();
      polls.delete(poll);
      if (polls.size === 0) this.#pollsBySerial.delete(credentials.serial);
    }
  }

  handleBroadcast(broadcast: Broadcast): void {
    if (broadcast.kind !== "gatewayChanged") return;
    for (const poll of this.#pollsBySerial.get(broadcast.serial) ?? []) poll.signalChange();
  }

  resynchronize(): void {
    for (const poll of this.#listPolls()) poll.signalChange();
  }

  /** Answers every held poll, and holds no more. */
  close(): void {
    this.#isClosed = true;
    for (const poll of this.#listPolls()) poll.end();
  }

  #listPolls(): HeldPoll[] {
    return [...this.#pollsBySerial.values()].flatMap((polls) => [...polls]);
  }

  async #readCommands({
    serial,
    secretHash,
  }: GatewayCredentials): Promise<GatewayCommandsResponse> {
    const queue = await this.#reader.submit(serial);
    if (queue?.secretHash !== secretHash) throw new RefusalError("wrongGatewaySecret");
    return {
      commands: listDeliverableCommands(queue.commands ?? [], this.clock.now()),
      pairingId: queue.pairingId,
    };
  }
}
