import { expect, expectAccessible, test } from "../harness/browser";
import { createAlarm, getButton, getVisibleText, OFFLINE_BAR, waitForCachedText } from "./helpers";

test("a sounding alert opens from the cached dashboard", async ({ page, server, openApp }) => {
  const { homeId, owner } = await createAlarm(server);
  await openApp(owner, { path: `homes/${homeId}` });
  await waitForCachedText(page, `dashboard/${homeId}`);

  await page.context().setOffline(true);
  await getButton(page, /^Impact · alarm/).click();

  await expect(getButton(page, "Silence alarm")).toBeVisible();
  await expect(getVisibleText(page, "Kitchen window")).toBeVisible();
  await expect(getVisibleText(page, OFFLINE_BAR)).toBeVisible();
  await expectAccessible(page);
});

test("a reviewed alert opens from the cached History", async ({ page, server, openApp }) => {
  const { home, owner, alertId } = await createAlarm(server);
  await home.disarm();
  await owner.call("POST /alerts/:alertId/review", { alertId, note: "It was the wind" });
  await openApp(owner, { path: `homes/${home.id}/history` });
  await waitForCachedText(page, "It was the wind");
  await waitForCachedText(page, `dashboard/${home.id}`);

  await page.context().setOffline(true);
  await getButton(page, /^Impact · alarm/).click();

  await expect(page.getByRole("heading", { name: "Alarm no longer sounding" })).toBeVisible();
  await expect(page.getByText("It was the wind")).toBeVisible();
});
