import { randomUUID } from "node:crypto";
import { SECOND_MS } from "@sillwatch/contract";
import { analyzeNewBacklog } from "./queue-statistics";
import { recordRunnerHeartbeat, recoverJobs } from "./runner-liveness";
import { WorkerGroup, type WorkerGroupOptions } from "./WorkerGroup";

const HEARTBEAT_INTERVAL_MS = SECOND_MS;

/**
 * Keeps one healthy WorkerGroup running. After a database outage, graphile-worker either stops or
 * backs off for minutes, so its pools are replaced and their jobs recovered like a dead process's.
 */
export class JobRunner {
  readonly #id = randomUUID();
  readonly #closingGroups = new Set<Promise<void>>();
  #group: WorkerGroup;
  #timer: NodeJS.Timeout | undefined;
  #isClosed = false;

  constructor(private readonly options: WorkerGroupOptions) {
    this.#group = new WorkerGroup(options);
    void this.#superviseGroup();
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    clearTimeout(this.#timer);
    await Promise.all([this.#group.close(), ...this.#closingGroups]);
  }

  async #superviseGroup(): Promise<void> {
    if (!this.#group.isHealthy) this.#replaceGroup();
    const { pool, workerPoolIds } = this.#group;
    try {
      await recordRunnerHeartbeat(pool, this.#id, workerPoolIds);
      await recoverJobs(pool);
      await analyzeNewBacklog(pool);
    } catch (error) {
      this.#group.reportFault(error);
    }
    if (this.#isClosed) return;
    this.#timer = setTimeout(() => this.#superviseGroup(), HEARTBEAT_INTERVAL_MS);
  }

  #replaceGroup(): void {
    const closing = this.#group.close().finally(() => this.#closingGroups.delete(closing));
    this.#closingGroups.add(closing);
    this.#group = new WorkerGroup(this.options);
  }
}
