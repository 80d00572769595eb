import { HOUR_MS, MINUTE_MS } from "@sillwatch/contract";
import { createHome, expect, expectAccessible, test } from "../harness/browser";
import { getButton, getVisibleText } from "./helpers";

const getSensorPath = ({ homeId, sensor }) => `homes/${homeId}/sensors/${sensor.id}`;

test("Acceptance check 5: Sensitivity sync", async ({ page, server, openApp }) => {
  const fixture = await createHome(server);
  const { owner, gateway, sensor } = fixture;
  await openApp(owner, { path: getSensorPath(fixture) });
  await expect(page.getByText("Level 3")).toBeVisible();
  gateway.isLinkUp = false;

  await getButton(page, "Lower sensitivity").click();
  await expect(page.getByText("until the gateway confirms 2")).toBeVisible();
  await getButton(page, "Lower sensitivity").click();
  await expect(page.getByText("The sensor stays at 3 until the gateway confirms 1.")).toBeVisible();
  await expect(getVisibleText(page, "pending")).toBeVisible();
  await expectAccessible(page);
  gateway.isLinkUp = true;

  await expect(page.getByText("Level 1")).toBeVisible();
  await expect(getVisibleText(page, "pending")).toBeHidden();
  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuenow", "1");
  expect(gateway.state.pairedSensors[sensor.serial].sensitivity).toBe(1);
});

test("a setting that the gateway rejects can be retried", async ({ page, server, openApp }) => {
  const fixture = await createHome(server);
  const { owner, gateway, rawGateway, sensor } = fixture;
  await gateway.stop();
  await owner.call("PATCH /sensors/:sensorId", { sensorId: sensor.id, sensitivity: 5 });
  const [command] = await rawGateway.getCommands();
  await rawGateway.postEvents({ type: "ack", commandId: command.id, error: "radio busy" });
  gateway.start();
  await openApp(owner, { path: getSensorPath(fixture) });
  await expect(page.getByRole("alert")).toContainText("radio busy");

  await getButton(page, "Retry").click();

  await expect(page.getByText("Level 5")).toBeVisible();
});

test("Acceptance check 7: Member restrictions", async ({ page, server, openApp }) => {
  const { homeId, members, sensor } = await createHome(server, { memberCount: 1 });
  const [member] = members;
  await openApp(member, { path: `homes/${homeId}` });

  await getButton(page, /^Kitchen window/).click();

  await expect(page.getByRole("heading", { name: "Battery" })).toBeVisible();
  await expect(page.getByRole("slider")).toHaveCount(0);
  await expect(page.getByRole("switch")).toHaveCount(0);
  await expect(page.getByRole("main").getByRole("button")).toHaveAccessibleName("Back");
  const sensorId = sensor.id;
  const responses = await Promise.all([
    member.request("PATCH /sensors/:sensorId", { sensorId, sensitivity: 1 }),
    member.request("PATCH /sensors/:sensorId", { sensorId, watchOver: true }),
    member.request("DELETE /sensors/:sensorId", { sensorId }),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
});

test("the period picker opens at the current period and admits a short history", async ({
  page,
  server,
  openApp,
}) => {
  const fixture = await createHome(server, { sensor: { watchOverHours: 48 } });
  await openApp(fixture.owner, { path: getSensorPath(fixture) });

  await getButton(page, "Alert after 48 h").click();

  await expect(page.getByText("too little history")).toBeVisible();
  await expect(page.getByRole("radio", { name: "48 hours", checked: true })).toBeInViewport();
  await expectAccessible(page);
});

test("the period picker counts the alerts that each period would have raised", async ({
  page,
  server,
  openApp,
}) => {
  const fixture = await createHome(server);
  await fixture.sensor.shake();
  for (let gapCount = 0; gapCount < 9; gapCount += 1) {
    await server.jumpTime(23 * HOUR_MS + 30 * MINUTE_MS);
    await fixture.sensor.shake();
  }
  await openApp(fixture.owner, { path: getSensorPath(fixture) });

  await getButton(page, "Alert after 24 h").click();

  const getOption = (name) => page.getByRole("radio", { name });
  await expect(getOption("23 hours Would have raised 9 alerts")).toBeInViewport();
  await expect(getOption("24 hours Would have raised no alert")).toBeInViewport();
});

test("Rename saves the name and the location", async ({ page, server, openApp }) => {
  const fixture = await createHome(server, { sensor: { serial: "SN4X8P2L0C7D" } });
  await openApp(fixture.owner, { path: getSensorPath(fixture) });

  await getButton(page, "Rename").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Pantry window");
  await page.getByRole("textbox", { name: "Location" }).fill("Ground floor");
  await expectAccessible(page);
  await getButton(page, "Save").click();

  await expect(page.getByRole("heading", { name: "Pantry window" })).toBeVisible();
  await expect(page.getByText("Ground floor · SN4X 8P2L 0C7D")).toBeVisible();
});

test("Remove confirms, then returns to the dashboard", async ({ page, server, openApp }) => {
  const { homeId, owner } = await createHome(server);
  await openApp(owner, { path: `homes/${homeId}` });
  await getButton(page, /^Kitchen window/).click();

  await getButton(page, "Remove").click();
  await expect(page.getByRole("dialog")).toContainText("Kitchen window will no longer guard");
  await expectAccessible(page);
  await getButton(page, "Remove sensor").click();

  await expect(page.getByText("No sensors yet")).toBeVisible();
});

test("a member's open sensor says when the owner removes it", async ({ page, server, openApp }) => {
  const fixture = await createHome(server, { memberCount: 1 });
  await openApp(fixture.members[0], { path: getSensorPath(fixture) });
  await expect(page.getByRole("heading", { name: "Battery" })).toBeVisible();

  await fixture.owner.call("DELETE /sensors/:sensorId", { sensorId: fixture.sensor.id });

  await expect(page.getByText("This sensor is no longer in the home")).toBeVisible();
});
