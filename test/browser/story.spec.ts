import { createSensorDevice } from "../../dev/stand-ins/gateway/sensor-device";
import { createGateway, expect, getPushBanner, test } from "../harness/browser";
import {
  getArmToggle,
  getButton,
  getField,
  getScreenTitle,
  getVisibleText,
  submitSignUp,
} from "./helpers";

test("a new user sets up a home, is told of an impact, silences it and finds it in History", async ({
  page,
  server,
  openApp,
}) => {
  test.slow();
  const gateway = await createGateway(server);
  const sensorDevice = createSensorDevice();
  gateway.sensorDevices.push(sensorDevice);
  await openApp(null, { pushPermission: "undetermined", showPushes: true });

  await test.step("sign up", () => submitSignUp(page, "owner@example.com"));

  await test.step("create a home", async () => {
    await getButton(page, "Create home").click();
    await getField(page, "Name").fill("Apartment");
    await getButton(page, "Create home").click();
  });

  await test.step("pair the gateway", async () => {
    await getField(page, "Serial").fill(gateway.credentials.serial);
    await getField(page, "Pairing code").fill(gateway.credentials.pairingCode);
    await getButton(page, "Connect gateway").click();
    await expect(getScreenTitle(page, "Apartment")).toBeVisible();
  });

  await test.step("allow notifications", () => getButton(page, "Allow").click());

  await test.step("pair a sensor", async () => {
    await page.getByRole("button", { name: "Add sensor" }).click();
    await getField(page, "Serial").fill(sensorDevice.serial);
    await getField(page, "Name").fill("Kitchen window");
    await getButton(page, "Pair sensor").click();
    await getButton(page, "Done").click();
  });

  await test.step("arm", async () => {
    await getArmToggle(page).click();
    await expect(page.getByText("1 of 1 sensor guarding")).toBeVisible();
    await expect.poll(() => gateway.isArmed).toBe(true);
  });

  await test.step("strike the window", async () => {
    await gateway.detect(sensorDevice, "impact", 4);
    expect(gateway.isSirenSounding).toBe(true);
    await expect(getPushBanner(page)).toContainText("Kitchen window");
  });

  await test.step("tap the push and silence the alarm", async () => {
    await getPushBanner(page).click();
    await expect(getScreenTitle(page, "Alert")).toBeVisible();
    await getButton(page, "Silence alarm").click();
    await expect.poll(() => gateway.isSirenSounding).toBe(false);
  });

  await test.step("find it in History", async () => {
    await getButton(page, "Back").click();
    await page.getByRole("tab", { name: "History" }).click();
    await expect(
      page.getByRole("button", { name: /^Impact · alarm.*Kitchen window/ }),
    ).toBeVisible();
    await expect(getVisibleText(page, "Siren silenced")).toBeVisible();
  });
});
