import type { IsoDateTime } from "@sillwatch/contract";

/** Milliseconds since 1970-01-01T00:00:00Z, as the injected clock counts them. */
export type EpochMs = number;

/** `toISOString` is slow, and the messages of one alarm hold each timestamp several times. */
let isoDateTimeCache = new Map<EpochMs, IsoDateTime>();
const MAX_CACHED_TIME_COUNT = 64;

export function toIsoDateTime(time: EpochMs): IsoDateTime;
export function toIsoDateTime(time: EpochMs | null): IsoDateTime | null;
export function toIsoDateTime(time: EpochMs | null): IsoDateTime | null {
  if (time === null) return null;
  if (isoDateTimeCache.size >= MAX_CACHED_TIME_COUNT) isoDateTimeCache = new Map();
  const text = isoDateTimeCache.get(time) ?? new Date(time).toISOString();
  isoDateTimeCache.set(time, text);
  return text;
}

/** Returns the smallest of `times`, or null when all are null. */
export function getEarliestTime(times: (EpochMs | null)[]): EpochMs | null {
  const knownTimes = times.filter((time) => time !== null);
  return knownTimes.length === 0 ? null : Math.min(...knownTimes);
}
