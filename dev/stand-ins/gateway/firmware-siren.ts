import { type DetectionType, SECOND_MS } from "@sillwatch/contract";
import type { Arming, FirmwareState, PairedSensor } from "./firmware-state";

/** Starts the siren or the entry delay when a detection of `type` on `sensor` calls for it. */
export function applyDetection(
  state: FirmwareState,
  sensor: PairedSensor,
  type: DetectionType,
  now: number,
): void {
  const { arming } = state;
  if (!arming || sensor.watchOver || type === "close") return;
  if (sensor.entryDoor && now < arming.exitDelayUntil) return;

  if (sensor.entryDoor && type !== "impact" && arming.entryDelaySeconds > 0) {
    state.entryDelayUntil ??= now + arming.entryDelaySeconds * SECOND_MS;
  } else {
    startSiren(state, arming, now);
  }
}

/** Turns an elapsed entry delay into the siren, and ends an elapsed siren or walk test. */
export function expireTimers(state: FirmwareState, now: number): void {
  if (state.arming && state.entryDelayUntil !== null && state.entryDelayUntil <= now) {
    startSiren(state, state.arming, state.entryDelayUntil);
    state.entryDelayUntil = null;
  }
  if (state.sirenUntil !== null && state.sirenUntil <= now) state.sirenUntil = null;
  if (state.walkTestUntil !== null && state.walkTestUntil <= now) state.walkTestUntil = null;
}

function startSiren(state: FirmwareState, arming: Arming, startedAt: number): void {
  state.sirenUntil = startedAt + arming.sirenSeconds * SECOND_MS;
}
