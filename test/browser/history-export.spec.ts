import { LIMITS, MINUTE_MS } from "@sillwatch/contract";
import { seedEvents } from "../api/seed-events";
import { createHome, expect, expectAccessible, START_TIME, test } from "../harness/browser";
import { BYTE_ORDER_MARK, downloadCsv, getButton, selectFilter } from "./helpers";

test("Export CSV downloads the filtered events with one BOM", async ({ page, server, openApp }) => {
  const { homeId, owner, sensor } = await createHome(server, { sensor: { name: '玄関,"北"' } });
  await sensor.open();
  await sensor.close();
  await openApp(owner, { path: `homes/${homeId}/history` });
  await selectFilter(page, "Event type", "Opened");

  const { fileName, text, rows } = await downloadCsv(page, "Export CSV");

  expect(fileName).toBe("Apartment-history-2026-03-02.csv");
  expect(text.lastIndexOf(BYTE_ORDER_MARK)).toBe(0);
  expect(rows).toEqual([expect.stringContaining('"玄関,""北"""')]);
});

test("past 10,000 rows, the export says so and offers the next part", async ({
  page,
  server,
  openApp,
}) => {
  const fixture = await createHome(server);
  await seedEvents(fixture, [
    { type: "open", at: START_TIME, count: LIMITS.csvRows + 3, intervalMs: MINUTE_MS },
  ]);
  await openApp(fixture.owner, { path: `homes/${fixture.homeId}/history` });

  const firstPart = await downloadCsv(page, "Export CSV");
  await expect(page.getByRole("dialog")).toContainText("at most 10,000 rows");
  await expectAccessible(page);
  const secondPart = await downloadCsv(page, "Export the next part");

  expect([firstPart.rows.length, secondPart.rows.length]).toEqual([LIMITS.csvRows, 3]);
  expect(secondPart.fileName).toBe("Apartment-history-2026-03-02-part-2.csv");
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a member is offered neither the export nor Entry records", async ({
  page,
  server,
  openApp,
}) => {
  const { homeId, members } = await createHome(server, { memberCount: 1 });

  await openApp(members[0], { path: `homes/${homeId}/history` });

  await expect(page.getByRole("heading", { name: "No events yet" })).toBeVisible();
  await expect(getButton(page, "Export CSV")).toBeHidden();
  await expect(getButton(page, "Entry records")).toBeHidden();
});
