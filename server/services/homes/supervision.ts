import { setTimeout as delay } from "node:timers/promises";
import {
  getHeartbeatCutoff,
  isRecovering,
  RECOVERY_PERIOD_MS,
  recordSweep,
  type SweepState,
} from "../../domain/downtime";
import { superviseGateway, superviseSensors } from "../../domain/home/deadlines";
import type { Decision } from "../../domain/home/decision";
import {
  findDueHomeIds,
  lockSweepState,
  saveSweepState,
} from "../../infrastructure/postgres/queries/supervision";
import type { ServiceContext } from "../context";
import type { SweepRun, SweepTask } from "../SweepLoop";
import { updateHomes } from "./home-state";

/** Small enough that an alarm for one of the locked homes waits only milliseconds. */
const BATCH_HOME_COUNT = 50;

/** The pause while every due home is locked by another transaction. */
const LOCK_RETRY_DELAY_MS = 25;

/** Applies expired deadlines: entry delays, sirens, pauses, silent gateways and quiet sensors. */
export class SupervisionTask implements SweepTask {
  readonly name = "supervision";
  readonly intervalMs = 1_000;
  #wasDatabaseAvailable = false;
  /** In `performance.now()` time, because gateways reconnect in real time. */
  #recoveryEndsAt = 0;

  runBatch(context: ServiceContext, run: SweepRun): Promise<boolean> {
    return context.priorityGate.runUrgentWork(() => this.#superviseDueHomes(context, run));
  }

  async #superviseDueHomes(context: ServiceContext, { isScheduled }: SweepRun): Promise<boolean> {
    const { lastSweepAt: now, downtimes } = await this.#registerSweep(context);
    const heartbeatCutoff = getHeartbeatCutoff(downtimes, now);
    // After our own downtime, a sensor's latest reports are still in its gateway's backlog.
    const includesSensors = !isScheduled || performance.now() >= this.#recoveryEndsAt;
    const deadlines = { now, heartbeatCutoff, includesSensors };
    const homeIds = await findDueHomeIds(context.database, deadlines, BATCH_HOME_COUNT);
    if (homeIds.length === 0) return false;

    function superviseHomes(decisions: Decision[]): number {
      for (const decision of decisions) {
        superviseGateway(decision, heartbeatCutoff);
        if (includesSensors) superviseSensors(decision);
      }
      return decisions.length;
    }
    const supervisedCount = await updateHomes(context, homeIds, superviseHomes, "skip");
    if (supervisedCount === 0) await delay(LOCK_RETRY_DELAY_MS);
    return true;
  }

  async #registerSweep(context: ServiceContext): Promise<SweepState> {
    try {
      const state = await updateSweepState(context);
      if (!this.#wasDatabaseAvailable && isRecovering(state)) {
        this.#recoveryEndsAt = performance.now() + RECOVERY_PERIOD_MS;
      }
      this.#wasDatabaseAvailable = true;
      return state;
    } catch (error) {
      this.#wasDatabaseAvailable = false;
      throw error;
    }
  }
}

function updateSweepState({ database, clock }: ServiceContext): Promise<SweepState> {
  return database.transaction().execute(async (transaction) => {
    const previous = await lockSweepState(transaction);
    const now = clock.now();
    const state = recordSweep(previous ?? { lastSweepAt: now, downtimes: [] }, now);
    await saveSweepState(transaction, state);
    return state;
  });
}
