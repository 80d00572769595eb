import { HOUR_MS } from "@sillwatch/contract";
import { createHome, expect, expectAccessible, test } from "../harness/browser";
import { getButton, OFFLINE_BAR } from "./helpers";

test("the list follows a home's arm state live", async ({ page, server, openApp }) => {
  const { home, owner } = await createHome(server);
  await openApp(owner);
  await expect(
    page.getByRole("button", { name: "Apartment Disarmed Gateway online" }),
  ).toBeVisible();

  await home.arm();

  await expect(page.getByRole("button", { name: "Apartment Armed Gateway online" })).toBeVisible();
  await expectAccessible(page);
});

test("a cold start without the server shows the cached list until it returns", async ({
  page,
  server,
  openApp,
}) => {
  const { owner } = await createHome(server);
  await openApp(owner);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("Apartment"));

  await server.stop();
  await page.reload();
  await expect(page.getByText(OFFLINE_BAR)).toBeVisible();
  await expect(page.getByText("Apartment")).toBeVisible();

  await server.restart();
  await expect(page.getByText(OFFLINE_BAR)).toBeHidden({ timeout: 15_000 });
});

test("a proxy's HTML 401 shows the offline bar and keeps the session", async ({
  page,
  server,
  openApp,
}) => {
  const { owner } = await createHome(server);
  await openApp(owner);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("Apartment"));

  await page.route(/\/(me|homes)$/, (route) =>
    route.fulfill({ status: 401, contentType: "text/html", body: "<h1>Unauthorized</h1>" }),
  );
  await page.reload();

  await expect(page.getByText(OFFLINE_BAR)).toBeVisible();
  await expect(page.getByText("Apartment")).toBeVisible();
});

test("a home shows an inactivity alert until someone reviews it", async ({
  page,
  server,
  openApp,
}) => {
  const { home, owner } = await createHome(server, {
    sensor: { watchOver: true, watchOverHours: 1 },
  });
  await openApp(owner);
  await expect(getButton(page, /^Apartment/)).toContainText("Gateway online");

  await server.jumpTime(2 * HOUR_MS);
  await expect(getButton(page, /^Apartment/)).toContainText("Alerts to review");
  const [alert] = await home.getEvents("inactivity");
  await owner.call("POST /alerts/:alertId/review", { alertId: alert.id });

  await expect(getButton(page, /^Apartment/)).not.toContainText("Alerts to review");
});
