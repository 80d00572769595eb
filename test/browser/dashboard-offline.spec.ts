import { HOUR_MS } from "@sillwatch/contract";
import { createHome, expect, expectAccessible, test } from "../harness/browser";
import { getArmToggle, getButton, OFFLINE_BAR, waitForCachedText } from "./helpers";

test("Acceptance check 11: Offline app", async ({ page, server, openApp }) => {
  const { home, owner } = await createHome(server);
  await openApp(owner, { path: `homes/${home.id}` });
  await waitForCachedText(page, "Kitchen window");
  await getButton(page, "Switch home").click();

  await page.context().setOffline(true);
  await getButton(page, /^Apartment/).click();
  await getArmToggle(page).click();

  await expect(page.getByText("No connection")).toBeVisible();
  await expect(page.getByText(OFFLINE_BAR)).toBeVisible();
  await expect(getButton(page, /^Kitchen window/)).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(page.getByText("The home is still disarmed")).toBeVisible();
  expect(await home.getEvents("armed")).toEqual([]);
});

test("a cold start without the server shows the cached dashboard as last known", async ({
  page,
  server,
  openApp,
}) => {
  const { home, owner } = await createHome(server);
  await home.arm();
  await openApp(owner, { path: `homes/${home.id}` });
  await waitForCachedText(page, "Kitchen window");

  await server.stop();
  await page.reload();

  await expect(page.getByText(OFFLINE_BAR)).toBeVisible();
  await expect(getButton(page, "Kitchen window · Closed · Battery 82%")).toBeVisible();
  await expect(page.getByText("Last known state")).toBeVisible();
  await expect(page.getByText("sensor guarding")).toBeHidden();
});

for (const status of [401, 403, 502]) {
  test(`Proxy signs the user out: an HTML ${status} shows only the offline bar`, async ({
    page,
    server,
    openApp,
  }) => {
    const { homeId, owner } = await createHome(server);
    await openApp(owner, { path: `homes/${homeId}` });
    await waitForCachedText(page, "Kitchen window");

    await page.route(
      ({ pathname }) => /^\/(me|homes)/.test(pathname),
      (route) => route.fulfill({ status, contentType: "text/html", body: "<h1>Proxy</h1>" }),
    );
    await page.reload();

    await expect(page.getByText(OFFLINE_BAR)).toBeVisible();
    await expect(getButton(page, /^Kitchen window/)).toBeVisible();
  });
}

test("Expired warning stays: the offline cache hides it on time", async ({
  page,
  server,
  openApp,
}) => {
  server.weather.issueWarning();
  const { homeId, owner } = await createHome(server);
  await page.clock.install();
  await openApp(owner, { path: `homes/${homeId}` });
  await waitForCachedText(page, "announced");
  await server.stop();
  await page.reload();
  const banner = getButton(page, /^Heavy rain warning until 16:0\d$/);
  await expect(banner).toBeVisible();

  await page.clock.fastForward(6 * HOUR_MS);

  await expect(banner).toBeHidden();
  await expect(page.getByText(OFFLINE_BAR)).toBeVisible();
});
