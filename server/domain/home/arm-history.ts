import { type ArmState, RANGES, SECOND_MS } from "@sillwatch/contract";
import type { EpochMs } from "../time";
import type { EventRecord, HomeRecord } from "./state";

/** An `armed` or `disarmed` event. */
export type ArmEvent = Pick<EventRecord, "occurredAt" | "details"> & { type: ArmState };

export type ArmedPeriod = { exitDelayUntil: EpochMs | null; disarmedAt: EpochMs | null };

/** Returns how far back `findArmedPeriod` needs the history for `time`, or null if it needs none. */
export function getArmHistoryStart(home: HomeRecord, time: EpochMs): EpochMs | null {
  if (home.armChangedAt === null || time >= home.armChangedAt) return null;
  return time - RANGES.exitDelaySeconds.max * SECOND_MS;
}

/**
 * Returns the armed period that contains `time`, or null if the home was disarmed then.
 * `armHistory` holds the arm events since `getArmHistoryStart`, oldest first.
 */
export function findArmedPeriod(
  home: HomeRecord,
  armHistory: readonly ArmEvent[],
  time: EpochMs,
): ArmedPeriod | null {
  const nextEvent = armHistory.find((event) => event.occurredAt > time);
  if (!nextEvent) {
    return home.armState === "armed"
      ? { exitDelayUntil: home.exitDelayUntil, disarmedAt: null }
      : null;
  }
  if (nextEvent.type === "armed") return null;

  const armedEvent = armHistory.findLast((event) => event.occurredAt <= time);
  const exitDelayUntil = armedEvent?.details.exitDelayUntil;
  return {
    exitDelayUntil: exitDelayUntil ? Date.parse(exitDelayUntil) : null,
    disarmedAt: nextEvent.occurredAt,
  };
}
