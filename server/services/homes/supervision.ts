import { getHeartbeatCutoff, recordSweep } from "../../domain/downtime";
import { superviseDevices } from "../../domain/home/deadlines";
import type { EpochMs } from "../../domain/time";
import {
  findDueHomeIds,
  lockSweepState,
  saveSweepState,
} from "../../infrastructure/postgres/queries/supervision";
import type { ServiceContext } from "../context";
import type { SweepTask } from "../SweepLoop";
import { updateHomes } from "./home-state";

/** Small enough that an alarm for one of the locked homes waits only milliseconds. */
const BATCH_HOME_COUNT = 50;

/** Applies expired deadlines: entry delays, sirens, pauses, silent gateways and quiet sensors. */
export const SUPERVISION_TASK: SweepTask = {
  name: "supervision",
  intervalMs: 1_000,
  runBatch: superviseDueHomes,
};

async function superviseDueHomes(context: ServiceContext): Promise<boolean> {
  const { now, heartbeatCutoff } = await registerSweep(context);
  const homeIds = await findDueHomeIds(context.database, now, heartbeatCutoff, BATCH_HOME_COUNT);
  if (homeIds.length === 0) return false;

  await updateHomes(context, homeIds, (decisions) => {
    for (const decision of decisions) superviseDevices(decision, heartbeatCutoff);
  });
  return true;
}

function registerSweep({
  database,
  clock,
}: ServiceContext): Promise<{ now: EpochMs; heartbeatCutoff: EpochMs }> {
  return database.transaction().execute(async (transaction) => {
    const previous = await lockSweepState(transaction);
    const now = clock.now();
    const state = recordSweep(previous ?? { lastSweepAt: now, downtimes: [] }, now);
    await saveSweepState(transaction, state);
    return { now, heartbeatCutoff: getHeartbeatCutoff(state.downtimes, now) };
  });
}
