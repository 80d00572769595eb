import type { IsoDateTime } from "@sillwatch/contract";

/** Milliseconds since 1970-01-01T00:00:00Z, as the injected clock counts them. */
export type EpochMs = number;

export function toIsoDateTime(time: EpochMs): IsoDateTime;
export function toIsoDateTime(time: EpochMs | null): IsoDateTime | null;
export function toIsoDateTime(time: EpochMs | null): IsoDateTime | null {
  return time === null ? null : new Date(time).toISOString();
}

/** Returns the smallest of `times`, or null when all are null. */
export function getEarliestTime(times: (EpochMs | null)[]): EpochMs | null {
  const knownTimes = times.filter((time) => time !== null);
  return knownTimes.length === 0 ? null : Math.min(...knownTimes);
}
