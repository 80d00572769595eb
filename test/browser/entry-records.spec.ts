import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "@sillwatch/contract";
import { seedEvents } from "../api/seed-events";
import { createHome, expect, expectAccessible, test } from "../harness/browser";
import { BYTE_ORDER_MARK, downloadCsv, getButton } from "./helpers";

const getDay = (page, title) => page.getByRole("listitem").filter({ hasText: title });

async function createShop(server) {
  const fixture = await createHome(server, { name: "Shop", memberCount: 1 });
  const { owner, members, sensor } = fixture;
  await seedEvents(fixture, [
    { type: "impact", at: "2026-02-27T03:00+09:00", sensor, incidentId: randomUUID() },
    { type: "disarmed", at: "2026-02-27T08:52+09:00", userId: owner.id },
    { type: "open", at: "2026-02-27T12:00+09:00", sensor, count: 3, intervalMs: MINUTE_MS },
    { type: "armed", at: "2026-02-27T19:05+09:00", userId: members[0].id },
  ]);
  return fixture;
}

test("a day shows its first disarm, last arm, openings and alarms", async ({
  page,
  server,
  openApp,
}) => {
  const { homeId, owner } = await createShop(server);
  await openApp(owner, { path: `homes/${homeId}/history` });

  await getButton(page, "Entry records").click();
  await getButton(page, "Previous month").click();

  await expect(getDay(page, "Fri, Feb 27")).toContainText(
    /3 openings.*First disarm08:52Owner.*Last arm19:05Member.*1 alarm/,
  );
  await expect(page.getByRole("listitem")).toHaveCount(28);
  await expectAccessible(page);
});

test("the current month is the last one, and follows new events", async ({
  page,
  server,
  openApp,
}) => {
  const { homeId, owner, sensor } = await createHome(server);
  await openApp(owner, { path: `homes/${homeId}/entry-records` });
  await expect(page.getByRole("heading", { name: "No entries in this month" })).toBeVisible();

  await sensor.open();

  await expect(getDay(page, "Today")).toContainText("1 opening");
  await expect(getButton(page, "Next month")).toBeDisabled();
});

test("Export CSV downloads the month on screen", async ({ page, server, openApp }) => {
  const { homeId, owner } = await createShop(server);
  await openApp(owner, { path: `homes/${homeId}/entry-records` });
  await getButton(page, "Previous month").click();

  const { fileName, text, rows } = await downloadCsv(page, "Export CSV");

  expect(fileName).toBe("Shop-entry-records-2026-02.csv");
  expect(text.lastIndexOf(BYTE_ORDER_MARK)).toBe(0);
  expect(rows).toContainEqual(expect.stringMatching(/^2026-02-27.*08:52.*Owner.*19:05.*Member/));
});

test.describe("in Japanese, 320 wide", () => {
  test.use({ locale: "ja-JP", viewport: { width: 320, height: 640 } });

  test("the manager reads last month and exports it", async ({ page, server, openApp }) => {
    const { homeId, owner } = await createShop(server);
    await openApp(owner, { path: `homes/${homeId}/history` });

    await getButton(page, "入退室記録").click();
    await getButton(page, "前の月").click();

    const day = getDay(page, "2月27日（金）");
    await expect(day).toContainText(/開閉3回.*最初の解除08:52.*最後の警戒19:05.*警報1件/);
    await expect(day.getByText("19:05")).toBeInViewport({ ratio: 1 });
    expect((await downloadCsv(page, "CSVを書き出す")).text).toContain("日付");
  });
});
