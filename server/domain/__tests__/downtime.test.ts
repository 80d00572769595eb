import { MINUTE_MS } from "@sillwatch/contract";
import { expect, it } from "vitest";
import { getHeartbeatCutoff, recordSweep } from "../downtime";

function replaySweeps(sweepMinutes) {
  return sweepMinutes.reduce((state, minute) => recordSweep(state, minute * MINUTE_MS), {
    lastSweepAt: 0,
    downtimes: [],
  });
}

it.each([
  ["counts gaps of up to 90 s as uptime", [1.5, 3, 4.5, 6], 1],
  ["excludes one downtime", [1, 2, 3, 4, 14, 15, 16], 1],
  ["adds up the uptime between repeated downtimes", [1, 2, 12, 13, 14, 24, 25, 26], 1],
  ["ignores a downtime that ended five minutes ago", [10, 11, 12, 13, 14, 15], 10],
])("the heartbeat cutoff %s", (_description, sweepMinutes, expectedMinute) => {
  const { downtimes, lastSweepAt } = replaySweeps(sweepMinutes);

  expect(getHeartbeatCutoff(downtimes, lastSweepAt)).toBe(expectedMinute * MINUTE_MS);
});

it("discards downtimes that no longer affect the cutoff", () => {
  expect(replaySweeps([10, 11, 12, 13, 14, 15, 16]).downtimes).toEqual([]);
});
