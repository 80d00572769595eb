import { createHome, expect, getPushBanner, test } from "../harness/browser";

test("a push shows as a banner in the running app, and a tap opens its alert", async ({
  page,
  server,
  openApp,
}) => {
  const { home, owner, sensor } = await createHome(server);
  await openApp(owner, { showPushes: true });
  await home.arm();
  await sensor.strike();
  await expect(getPushBanner(page)).toContainText(sensor.name);

  await getPushBanner(page).click();

  const [alarm] = await home.getEvents("impact");
  await expect(page).toHaveURL(new RegExp(`/app/alerts/${alarm.id}`));
  await expect(getPushBanner(page)).toBeHidden();
});

test("declining the permission prompt makes the device unreachable by push", async ({
  page,
  server,
  openApp,
}) => {
  const { homeId, owner } = await createHome(server);
  await openApp(owner, { path: `homes/${homeId}`, pushPermission: "undetermined" });

  await page.getByRole("button", { name: "Don't allow" }).click();

  await expect
    .poll(() => owner.call("GET /homes/:homeId/members", { homeId }))
    .toMatchObject({ members: [{ reachableBy: [] }] });
});
