import { SECOND_MS } from "@sillwatch/contract";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15 * SECOND_MS;

/** Returns whether a gateway command sent at `pendingSince` should have been acknowledged. */
export function isAcknowledgementOverdue(pendingSince: string | null, nowMs: number): boolean {
  return pendingSince !== null && nowMs - Date.parse(pendingSince) >= ACKNOWLEDGEMENT_TIMEOUT_MS;
}
