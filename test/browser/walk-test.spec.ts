import { createHome, expect, expectAccessible, test } from "../harness/browser";
import { getButton } from "./helpers";

async function startWalkTest({ page, openApp }, { homeId, owner, gateway }) {
  await openApp(owner, { path: `homes/${homeId}` });
  await getButton(page, "Walk test").click();
  await getButton(page, "Start walk test").click();
  await expect.poll(() => gateway.state.walkTestUntil).not.toBeNull();
}

test("each sensor ticks off as it is tapped or opened", async ({ page, server, openApp }) => {
  const fixture = await createHome(server);
  const door = await fixture.home.addSensor({ name: "Front door" });
  await door.shake();
  await startWalkTest({ page, openApp }, fixture);

  await fixture.sensor.shake(4);
  await expect(getButton(page, /^Kitchen window Detected · good signal Felt 4 of 5/)).toBeVisible();
  await expect(getButton(page, /^Front door Waiting/)).toBeVisible();
  await expectAccessible(page);
  await door.open();

  await expect(page.getByText("All sensors respond")).toBeVisible();
});

test("a tap below the sensitivity shows its strength and does not pass", async ({
  page,
  server,
  openApp,
}) => {
  const fixture = await createHome(server);
  await startWalkTest({ page, openApp }, fixture);

  await fixture.sensor.shake(2);

  await expect(getButton(page, /^Kitchen window Tap too soft/)).toContainText(
    "Felt 2 of 5. At sensitivity 3, vibration counts from 3.",
  );
  await expect(page.getByText("0 of 1")).toBeVisible();
});

test("an armed home warns and offers to disarm first", async ({ page, server, openApp }) => {
  const { home, owner, gateway } = await createHome(server);
  await home.arm();
  await openApp(owner, { path: `homes/${home.id}/walk-test` });
  await expect(page.getByRole("alert")).toContainText("Touching a sensor would sound the siren");
  await expectAccessible(page);

  await getButton(page, "Disarm").click();

  await expect(page.getByText("The home is armed")).toBeHidden();
  expect(gateway.isArmed).toBe(false);
});
