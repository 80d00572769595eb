import { SECOND_MS } from "@sillwatch/contract";
import {
  createGateway,
  expect,
  expectAccessible,
  HOME_INPUT,
  registerGateway,
  signUp,
  test,
} from "../harness/browser";
import { advanceClocks, getButton, getVisibleText } from "./helpers";

const NOT_FOUND_MESSAGE = "Gateway not found — check power and Wi-Fi";

async function createEmptyHome(server) {
  const owner = await signUp(server);
  const { id: homeId } = await owner.call("POST /homes", HOME_INPUT);
  return { owner, homeId, path: `homes/${homeId}/add-gateway` };
}

async function submitLabel(page, { serial, pairingCode }) {
  await page.getByRole("textbox", { name: "Serial" }).fill(serial);
  await page.getByRole("textbox", { name: "Pairing code" }).fill(pairingCode);
  await getButton(page, "Connect gateway").click();
}

test("a gateway that reports leads to the dashboard", async ({ page, server, openApp }) => {
  const { owner, path } = await createEmptyHome(server);
  const gateway = await createGateway(server);
  await openApp(owner, { path });
  await expect(page.getByText("Press the WPS button on your router.")).toBeVisible();
  await expectAccessible(page);

  await submitLabel(page, gateway.credentials);

  await expect(page.getByText("Gateway online · seen just now")).toBeVisible();
  await expect(getButton(page, "Add sensor")).toBeVisible();
});

test("Acceptance check 2: Gateway pairing timeout", async ({ page, server, openApp }) => {
  const { owner, path } = await createEmptyHome(server);
  await page.clock.install();
  await openApp(owner, { path });

  await submitLabel(page, await registerGateway(server));
  await expect(page.getByRole("timer")).toHaveText(/2:00|1:5\d/);
  await advanceClocks(page, server, 100 * SECOND_MS);
  await expect(page.getByRole("timer")).toHaveText(/0:[01]\d/);
  await expect(page.getByText(NOT_FOUND_MESSAGE)).toBeHidden();
  await advanceClocks(page, server, 20 * SECOND_MS);

  await expect(page.getByText(NOT_FOUND_MESSAGE)).toBeVisible();
  await getButton(page, "Retry").click();
  await expect(page.getByRole("timer")).toHaveText(/2:00|1:5\d/);
  await expectAccessible(page);
});

test("Typed on a Japanese keyboard: a full-width serial is normalized", async ({
  page,
  server,
  openApp,
}) => {
  const { owner, path } = await createEmptyHome(server);
  await openApp(owner, { path });

  const [request] = await Promise.all([
    page.waitForRequest("**/gateway"),
    submitLabel(page, { serial: "ｇｗ７ｋ－２ｍ９ｑ　１ａ４ｂ", pairingCode: "４８２９１５" }),
  ]);

  expect(request.postDataJSON()).toMatchObject({ serial: "GW7K2M9Q1A4B", pairingCode: "482915" });
  await expect(page.getByRole("textbox", { name: "Serial" })).toHaveValue("GW7K 2M9Q 1A4B");
});

test("the wrong gateway type is refused and can be corrected", async ({
  page,
  server,
  openApp,
}) => {
  const { owner, path } = await createEmptyHome(server);
  await openApp(owner, { path });

  await submitLabel(page, await registerGateway(server, "sim"));
  await expect(page.getByRole("alert")).toContainText("This gateway is the other type");
  await page.getByRole("radio", { name: "SIM" }).click();
  await getButton(page, "Connect gateway").click();

  await expect(page.getByRole("timer")).toContainText("Looking for the gateway…");
  await expect(page.getByText("Its SIM connects by itself")).toBeVisible();
});

test("Set up later leads to a dashboard that offers the gateway", async ({
  page,
  server,
  openApp,
}) => {
  const { owner, path } = await createEmptyHome(server);
  await openApp(owner, { path });

  await getButton(page, "Set up later").click();

  await expect(getVisibleText(page, "No gateway yet")).toBeVisible();
  await expect(getButton(page, "Add gateway")).toBeVisible();
  await expectAccessible(page);
});

test("a claim that is still pairing resumes without its code", async ({
  page,
  server,
  openApp,
}) => {
  const { owner, homeId } = await createEmptyHome(server);
  const gateway = await createGateway(server, { isPluggedIn: false });
  const { serial, type, pairingCode } = gateway.credentials;
  await owner.call("POST /homes/:homeId/gateway", { homeId, serial, type, pairingCode });
  await openApp(owner, { path: `homes/${homeId}` });

  await getButton(page, "Finish pairing").click();
  await expect(page.getByRole("timer")).toBeVisible();
  gateway.setPluggedIn(true);

  await expect(getVisibleText(page, "Gateway online · seen just now")).toBeVisible();
});
