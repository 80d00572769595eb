import { SECOND_MS } from "@sillwatch/contract";
import { createSensorDevice } from "../../dev/stand-ins/gateway/sensor-device";
import { createHome, expect, expectAccessible, test } from "../harness/browser";
import { advanceClocks, confirmSheet, getButton, getSwitch } from "./helpers";

const UNKNOWN_SERIAL = "SN0000000000";

async function openAddSensor({ page, server, openApp }) {
  const { home, owner, gateway } = await createHome(server);
  const device = createSensorDevice();
  gateway.sensorDevices.push(device);
  await openApp(owner, { path: `homes/${home.id}` });
  await getButton(page, "Add sensor").click();
  const getAddedSensors = async () => (await home.getDashboard()).sensors.slice(1);
  return { device, getAddedSensors };
}

async function submitSensor(page, serial) {
  await page.getByRole("textbox", { name: "Serial" }).fill(serial);
  await page.getByRole("textbox", { name: "Name" }).fill("Front door");
  await getButton(page, "Pair sensor").click();
}

test("an entry door pairs with the default settings", async ({ page, server, openApp }) => {
  const { device, getAddedSensors } = await openAddSensor({ page, server, openApp });
  await page.getByRole("switch", { name: "Is it a door you leave by?" }).click();
  await expectAccessible(page);

  await submitSensor(page, device.serial);

  await expect(page.getByRole("heading", { name: "Sensor paired" })).toBeVisible();
  await expectAccessible(page);
  expect(await getAddedSensors()).toMatchObject([
    { name: "Front door", status: "ok", entryDoor: true, sensitivity: 3, watchOver: false },
  ]);
});

test("Add another sensor starts an empty form", async ({ page, server, openApp }) => {
  const { device } = await openAddSensor({ page, server, openApp });
  await submitSensor(page, device.serial);

  await getButton(page, "Add another sensor").click();

  await expect(page.getByRole("textbox", { name: "Serial" })).toBeEmpty();
  await expect(page.getByRole("textbox", { name: "Name" })).toBeEmpty();
});

test("a Retry after 60 s with a corrected serial leaves one sensor", async ({
  page,
  server,
  openApp,
}) => {
  await page.clock.install();
  const { device, getAddedSensors } = await openAddSensor({ page, server, openApp });
  await submitSensor(page, UNKNOWN_SERIAL);
  await expect(page.getByRole("timer")).toHaveText(/1:00|0:5\d/);
  await advanceClocks(page, server, 60 * SECOND_MS);
  await expect(page.getByRole("alert")).toContainText("Sensor not found");

  await page.getByRole("textbox", { name: "Serial" }).fill(device.serial);
  await getButton(page, "Retry").click();

  await expect(page.getByRole("heading", { name: "Sensor paired" })).toBeVisible();
  await expect.poll(getAddedSensors).toMatchObject([{ serial: device.serial }]);
});

test("Cancel removes the unpaired sensor and keeps the form", async ({ page, server, openApp }) => {
  const { getAddedSensors } = await openAddSensor({ page, server, openApp });
  await submitSensor(page, UNKNOWN_SERIAL);

  await getButton(page, "Cancel").click();

  await expect(getButton(page, "Pair sensor")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Front door");
  expect(await getAddedSensors()).toEqual([]);
});

test("leaving during the wait says that the sensor is not paired", async ({
  page,
  server,
  openApp,
}) => {
  await openAddSensor({ page, server, openApp });
  await submitSensor(page, UNKNOWN_SERIAL);
  await expect(page.getByRole("timer")).toBeVisible();

  await getButton(page, "Back").click();

  await expect(page.getByText("Front door is not paired yet")).toBeVisible();
  await expect(getButton(page, "Front door Not paired · not guarding")).toBeVisible();
});

test("Pair again pairs a sensor that was out of range, without a copy", async ({
  page,
  server,
  openApp,
}) => {
  const { home, owner, gateway } = await createHome(server);
  const device = createSensorDevice();
  const input = { homeId: home.id, serial: device.serial, name: "Front door" };
  const { id } = await owner.call("POST /homes/:homeId/sensors", input);
  await openApp(owner, { path: `homes/${home.id}/sensors/${id}` });

  await getButton(page, "Pair again").click();
  await getButton(page, "Pair sensor").click();
  await expect(page.getByRole("timer")).toBeVisible();
  gateway.sensorDevices.push(device);
  await gateway.checkIn(device);

  await expect(page.getByRole("heading", { name: "Sensor paired" })).toBeVisible();
  const { sensors } = await home.getDashboard();
  expect(sensors.slice(1)).toMatchObject([{ id, name: "Front door", status: "ok" }]);
});

test("a paired sensor's purpose leads to its watch-over switch", async ({
  page,
  server,
  openApp,
}) => {
  const { device } = await openAddSensor({ page, server, openApp });
  await submitSensor(page, device.serial);

  await getButton(page, /^Purpose: Security/).click();
  await getSwitch(page, "Watch-over").click();
  await getButton(page, "Back").click();

  await expect(getButton(page, /^Purpose: Watch-over/)).toBeVisible();
});

test("a sensor that is removed just after pairing leaves no wait running", async ({
  page,
  server,
  openApp,
}) => {
  const { device } = await openAddSensor({ page, server, openApp });
  await submitSensor(page, device.serial);
  await getButton(page, /^Purpose: Security/).click();

  await getButton(page, "Remove").click();
  await confirmSheet(page, "Remove sensor");

  await expect(getButton(page, "Pair sensor")).toBeVisible();
});
