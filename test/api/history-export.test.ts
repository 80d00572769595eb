import { LIMITS, NEXT_CURSOR_HEADER } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { START_TIME, setUpHome } from "../harness";
import { seedEvents } from "./seed-events";

const ROUTE = "GET /homes/:homeId/events.csv";

const getRows = (csv: unknown) => String(csv).split("\r\n").slice(1, -1);

test("the file has a byte order mark, CRLF, local times, and no person on an opening", async () => {
  const { server, owner, home, homeId, sensor } = await setUpHome();
  await home.arm();
  server.clock.advance(5_000);
  await sensor.open();

  const { headers, body } = await owner.request(ROUTE, { homeId });

  expect(headers.get("content-type")).toBe("text/csv; charset=utf-8");
  expect(body).toBe(
    "\uFEFFTime,UTC offset,Event,Sensor,Member,Alarm,Level,Details,Reviewed by,Review note\r\n" +
      "2026-03-02 10:00:05,UTC+09:00,Opened,Kitchen window,,Yes,,,,\r\n" +
      "2026-03-02 10:00:00,UTC+09:00,Armed,,Owner,No,,,,\r\n",
  );
});

test.each([
  ['玄関,"北"', '"玄関,""北"""'],
  ["=1+1", "'=1+1"],
  ["＠SUM(A1)", "'＠SUM(A1)"],
])("the sensor name %s stays text", async (name, expectedCell) => {
  const { owner, homeId, sensor } = await setUpHome({ sensor: { name } });
  await sensor.open();

  expect(await owner.call(ROUTE, { homeId })).toContain(`,Opened,${expectedCell},`);
});

test("headings and event names are in the caller's language", async () => {
  const { owner, homeId, sensor } = await setUpHome();
  await sensor.strike();

  const csv = await owner.withHeaders({ "accept-language": "ja" }).call(ROUTE, { homeId });

  expect(csv).toMatch(/^\uFEFF日時,.*,衝撃,/s);
});

test("the offset tells the two passes of a repeated hour apart", async () => {
  const fixture = await setUpHome({ timezone: "America/New_York" });
  await seedEvents(fixture, [
    { type: "open", at: "2025-11-02T05:30Z" },
    { type: "open", at: "2025-11-02T06:30Z" },
  ]);

  const csv = await fixture.owner.call(ROUTE, { homeId: fixture.homeId, type: "open" });

  expect(getRows(csv).map((row) => row.split(",", 2))).toEqual([
    ["2025-11-02 01:30:00", "UTC-05:00"],
    ["2025-11-02 01:30:00", "UTC-04:00"],
  ]);
});

test("the file name is safe whatever the home's name", async () => {
  const { owner, homeId } = await setUpHome({ name: `../実家 "A"; 🏠'*` });

  const { headers } = await owner.request(ROUTE, { homeId });

  expect(decodeURIComponent(headers.get("content-disposition") ?? "")).toBe(
    `attachment; filename="sillwatch-history-2026-03-02.csv"; filename*=UTF-8''sillwatch-実家-A-history-2026-03-02.csv`,
  );
});

test("rows past the limit follow in a second part", async () => {
  const fixture = await setUpHome();
  const { owner, homeId } = fixture;
  const count = LIMITS.csvRows + 3;
  await seedEvents(fixture, [{ type: "open", at: START_TIME, count, intervalMs: 1_000 }]);

  const first = await owner.request(ROUTE, { homeId });
  const second = await owner.request(ROUTE, {
    homeId,
    cursor: first.headers.get(NEXT_CURSOR_HEADER),
  });

  expect(getRows(first.body)).toHaveLength(LIMITS.csvRows);
  expect(getRows(second.body)).toHaveLength(3);
  expect(new Set([...getRows(first.body), ...getRows(second.body)]).size).toBe(count);
  expect(second.headers.get(NEXT_CURSOR_HEADER)).toBeNull();
});
