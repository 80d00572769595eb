import { MINUTE_MS, SECOND_MS } from "@sillwatch/contract";
import { createHome, expect, expectAccessible, test } from "../harness/browser";
import { advanceClocks, getArmToggle, getButton, getPushTypes, getVisibleText } from "./helpers";

test("arming is pending until the gateway acknowledges", async ({ page, server, openApp }) => {
  const { homeId, owner, gateway } = await createHome(server);
  await openApp(owner, { path: `homes/${homeId}` });
  gateway.isLinkUp = false;

  await getArmToggle(page).click();
  await expect(page.getByText("Arming — waiting for the gateway")).toBeVisible();
  await expect(getVisibleText(page, "Armed")).toBeHidden();

  gateway.isLinkUp = true;
  await expect(page.getByText(/^Since 10:0\d · 1 of 1 sensor guarding$/)).toBeVisible();
  expect(gateway.isArmed).toBe(true);
  await expectAccessible(page);
});

test("App and panel disagree: an unacknowledged disarm is pending, then a warning", async ({
  page,
  server,
  openApp,
}) => {
  const { home, owner, gateway, sensor } = await createHome(server);
  await home.arm();
  await sensor.strike();
  await page.clock.install();
  await openApp(owner, { path: `homes/${home.id}` });
  gateway.isLinkUp = false;

  await getArmToggle(page).click();
  await expect(page.getByText("Disarming — waiting for the gateway")).toBeVisible();
  await advanceClocks(page, server, 15 * SECOND_MS);

  await expect(page.getByText("The gateway has not confirmed disarming")).toBeVisible();
  await expect(page.getByText("The siren may still sound")).toBeVisible();
  await expectAccessible(page);
});

test("an arm that the gateway rejects can be retried", async ({ page, server, openApp }) => {
  const { homeId, owner, gateway, rawGateway } = await createHome(server);
  await gateway.stop();
  await owner.call("POST /homes/:homeId/arm", { homeId });
  const [command] = await rawGateway.getCommands();
  await rawGateway.postEvents({ type: "ack", commandId: command.id, error: "siren fault" });
  gateway.start();
  await openApp(owner, { path: `homes/${homeId}` });
  await expect(page.getByText("The gateway answered: siren fault")).toBeVisible();

  await getButton(page, "Retry").click();

  await expect(page.getByText("1 of 1 sensor guarding")).toBeVisible();
});

test("an arm that times out is not confirmed, and the state is read back", async ({
  page,
  server,
  openApp,
}) => {
  const { homeId, owner } = await createHome(server);
  await openApp(owner, { path: `homes/${homeId}` });
  await expect(page.getByText("Gateway online · seen")).toBeVisible();
  await page.route("**/arm", () => {});
  await page.route(`**/homes/${homeId}`, (route) => route.abort());

  await getArmToggle(page).click();
  await expect(page.getByText(/^Not confirmed/)).toBeVisible({ timeout: 30 * SECOND_MS });
  await page.unroute(`**/homes/${homeId}`);

  await expect(page.getByText("The home is still disarmed.")).toBeVisible();
  await expect(getArmToggle(page)).not.toBeChecked();
});

test("Acceptance check 9: Gateway offline", async ({ page, server, openApp }) => {
  const { homeId, owner, gateway } = await createHome(server);
  await openApp(owner, { path: `homes/${homeId}` });
  await expect(page.getByText("Gateway online · seen just now")).toBeVisible();

  gateway.isLinkUp = false;
  await server.advanceTime(5 * MINUTE_MS);

  await expect(getVisibleText(page, "Gateway offline")).toBeVisible();
  await expect(page.getByText(/^Last seen 10:0\d · 5 min ago$/)).toBeVisible();
  await expect(getArmToggle(page)).toBeDisabled();
  await expect.poll(() => getPushTypes(server, owner.id)).toEqual(["gatewayOffline"]);
  await expectAccessible(page);
});

test("Arm anyway names open, lost and unpaired sensors", async ({ page, server, openApp }) => {
  const { home, homeId, owner, sensor } = await createHome(server);
  const lostSensor = await home.addSensor({ name: "Storeroom" });
  lostSensor.device.isInRange = false;
  await server.jumpTime(25 * 60 * MINUTE_MS);
  await owner.call("POST /homes/:homeId/sensors", {
    homeId,
    serial: "SN0000000000",
    name: "Attic",
  });
  await sensor.open();
  await openApp(owner, { path: `homes/${homeId}` });

  await getArmToggle(page).click();
  const sheet = page.getByRole("dialog", { name: "3 sensors are not ready" });
  await expect(sheet).toContainText(/Kitchen windowOpen.*StoreroomLost.*AtticNot paired/);
  expect((await home.getDashboard()).home.armState).toBe("disarmed");
  await expectAccessible(page);

  await getButton(page, "Arm anyway").click();
  await expect(page.getByText("1 of 3 sensors guarding")).toBeVisible();
});

test("an armed home with only watch-over sensors says that none guards", async ({
  page,
  server,
  openApp,
}) => {
  const { home, owner } = await createHome(server, { sensor: { watchOver: true } });
  await home.arm();

  await openApp(owner, { path: `homes/${home.id}` });

  await expect(getVisibleText(page, "No sensor is guarding")).toBeVisible();
});

test("Frozen after sleep: another member's disarm shows on return", async ({
  page,
  server,
  openApp,
}) => {
  const { home, members } = await createHome(server, { memberCount: 1 });
  let isSuspended = false;
  const droppedMessages = [];
  await page.routeWebSocket(/socket\.io/, (socket) =>
    socket.connectToServer().onMessage((message) => {
      if (isSuspended) droppedMessages.push(message);
      else socket.send(message);
    }),
  );
  const setVisibility = (value) =>
    page.evaluate((value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, value);
  await home.arm();
  await openApp(members[0], { path: `homes/${home.id}` });
  await expect(page.getByText("1 of 1 sensor guarding")).toBeVisible();

  await setVisibility("hidden");
  isSuspended = true;
  await home.disarm();
  await expect.poll(() => droppedMessages.join()).toContain('"armPending":false');
  await expect(getArmToggle(page)).toBeChecked();
  isSuspended = false;
  await setVisibility("visible");

  await expect(getVisibleText(page, "Disarmed")).toBeVisible();
});

test("an armed home says that a window is open until it closes", async ({
  page,
  server,
  openApp,
}) => {
  const { home, owner, sensor } = await createHome(server);
  await sensor.open();
  await home.arm();
  await openApp(owner, { path: `homes/${home.id}` });
  await expect(page.getByText("1 door or window is open")).toBeVisible();

  await sensor.close();

  await expect(page.getByText("1 door or window is open")).toBeHidden();
});

test("an offline gateway shows its connection steps until it is back", async ({
  page,
  server,
  openApp,
}) => {
  const { homeId, owner, gateway } = await createHome(server);
  gateway.isLinkUp = false;
  await server.advanceTime(5 * MINUTE_MS);
  await openApp(owner, { path: `homes/${homeId}` });

  await getButton(page, "How to reconnect").click();
  await expect(page.getByRole("dialog")).toContainText("Press the WPS button on your router.");
  gateway.isLinkUp = true;
  await server.advanceTime(MINUTE_MS);

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(getArmToggle(page)).toBeEnabled();
});
