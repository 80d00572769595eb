import { expect, test } from "vitest";
import { historyApi, MAX_HISTORY_PAGES, toHistoryWindow } from "@/store/api/history-api";
import { MAX_LIVE_EVENTS_PER_HOME, selectLiveEvents } from "@/store/slices/live-events-slice";
import { createEventAt } from "../../../test/app/fixtures";
import {
  advanceTime,
  createAccepted,
  HOME_ARGS,
  startSignedInDevice,
} from "../../../test/app/TestDevice";

const { getHistory } = historyApi.endpoints;

/** Serves the events `at-<newestSecond>` and older, two a page. */
function serveHistory(device, newestSecond) {
  device.routes["GET /homes/:homeId/events"] = ({ cursor }) => {
    const first = cursor ? Number(cursor) : newestSecond;
    const events = [createEventAt(first), createEventAt(first - 1)];
    return createAccepted({ events, nextCursor: String(first - 2) });
  };
}

async function startPastFirstPage() {
  const device = await startSignedInDevice();
  serveHistory(device, 100);
  await device.store.dispatch(getHistory.initiate(HOME_ARGS, { forceRefetch: true }));
  for (let pageIndex = 0; pageIndex < MAX_HISTORY_PAGES; pageIndex++) {
    await device.store.dispatch(getHistory.initiate(HOME_ARGS, { direction: "forward" }));
  }
  return device;
}

const getWindow = (device) =>
  toHistoryWindow(getHistory.select(HOME_ARGS)(device.store.getState()).data);

test("paging down evicts the newest pages", async () => {
  const { events, hasNewer } = getWindow(await startPastFirstPage());
  expect(events).toHaveLength(2 * MAX_HISTORY_PAGES);
  expect(events[0].id).toBe("at-98");
  expect(hasNewer).toBe(true);
});

test("an eviction keeps the identity of the remaining events", async () => {
  const device = await startPastFirstPage();
  const previousEvents = new Set(getWindow(device).events);

  await device.store.dispatch(getHistory.initiate(HOME_ARGS, { direction: "forward" }));

  expect(getWindow(device).events.filter((event) => !previousEvents.has(event))).toHaveLength(2);
});

test("paging back up after new events leaves no gap", async () => {
  const device = await startPastFirstPage();
  serveHistory(device, 103);

  await device.store.dispatch(getHistory.initiate(HOME_ARGS, { direction: "backward" }));
  await advanceTime();

  const expectedIds = Array.from(
    { length: 2 * MAX_HISTORY_PAGES },
    (_, index) => `at-${103 - index}`,
  );
  expect(getWindow(device).events.map(({ id }) => id)).toEqual(expectedIds);
});

test("live events past the limit are dropped and refetched", async () => {
  const device = await startSignedInDevice();
  device.calls = [];

  for (let second = 0; second <= MAX_LIVE_EVENTS_PER_HOME; second++) {
    device.socket.onMessage({ name: "event:new", payload: createEventAt(second) });
  }
  await advanceTime();

  expect(selectLiveEvents(device.store.getState(), "home-1").length).toBeLessThan(
    MAX_LIVE_EVENTS_PER_HOME,
  );
  expect(device.getCalls("GET /homes/:homeId/events")).toHaveLength(1);
});
