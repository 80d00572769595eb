import { test as base, expect } from "@playwright/test";
import { getDatabaseUrl } from "../../dev/database";
import { type DevEnvironment, startEnvironment } from "../../dev/environment/start-environment";
import { expectAccessible } from "../harness/browser";
import { seedStorage } from "../harness/browser/open-app";
import { createDatabaseName } from "../harness/databases";
import { signInAsSampleOwner } from "./sample-owner";

const SAMPLE_GATEWAY = { name: "GW7K2M9Q1A4B" };

const test = base.extend<{ environment: DevEnvironment }>({
  environment: [
    async ({ page }, use) => {
      const environment = await startEnvironment({
        webAppUrl: String(process.env.WEB_APP),
        databaseUrl: getDatabaseUrl(createDatabaseName()),
      });
      await page.setViewportSize({ width: 1280, height: 900 });
      await page.goto(environment.workbenchUrl);
      await use(environment);
      await environment.close();
    },
    { auto: true },
  ],
});

test("the workbench has no accessibility violation", async ({ page }) => {
  await expect(page.getByRole("article", SAMPLE_GATEWAY)).toContainText("Disarmed");
  await expectAccessible(page);
});

test("striking a sensor of the armed home sounds the siren", async ({ page, environment }) => {
  await (await signInAsSampleOwner(environment)).armHome();
  await page.getByRole("article", { name: "Balcony window" }).getByText("Strike").click();
  await expect(page.getByRole("article", SAMPLE_GATEWAY)).toContainText("Siren sounding");
});

test("the gateway's card counts down the exit and entry delays", async ({ page, environment }) => {
  const gateway = page.getByRole("article", SAMPLE_GATEWAY);
  await (await signInAsSampleOwner(environment)).armHome();
  await expect(gateway).toContainText("exit delay");
  await page.getByRole("button", { name: "Skip 5 min" }).click();
  await expect(page.getByRole("region", { name: "Clock" })).toContainText("5 min ahead");

  await page
    .getByRole("article", { name: "Front door" })
    .getByRole("button", { name: "Open" })
    .click();

  await expect(gateway).toContainText("Entry delay");
});

test("a click on a push starts the app at its alert", async ({ page, context, environment }) => {
  const { session, armHome } = await signInAsSampleOwner(environment);
  const phone = await context.newPage();
  await seedStorage(phone, session, "granted");
  await Promise.all([phone.waitForResponse("**/push-tokens"), phone.goto(environment.appUrl)]);
  await phone.close();
  await armHome();
  await page.getByRole("article", { name: "Balcony window" }).getByText("Strike").click();

  const launch = context.waitForEvent("page");
  await page.getByRole("link", { name: /Balcony window.*owner@example.com/ }).click();

  await expect(await launch).toHaveURL(/\/app\/alerts\/[\w-]+/);
});

test("the mailed invite links to the running app", async ({ page, context, environment }) => {
  const mail = page.getByRole("group").filter({ hasText: "/app/invite?code=" });
  await mail.locator("summary").click();

  const launch = context.waitForEvent("page");
  await mail.getByRole("link", { name: "Open its link" }).click();

  await expect(await launch).toHaveTitle(/Sillwatch/);
  expect((await launch).url()).toContain(environment.appUrl);
});

test("a warning that is ended and issued again is announced again", async ({
  page,
  environment,
}) => {
  const { getDashboard } = await signInAsSampleOwner(environment);
  const announcements = page.getByRole("region", { name: "Spoken announcements" }).locator("q");
  await expect(announcements).toHaveCount(1);

  await page.getByRole("button", { name: "End the warning" }).click();
  await expect.poll(async () => (await getDashboard()).warnings).toEqual([]);
  await page.getByRole("button", { name: "Issue a heavy rain warning" }).click();

  await expect(announcements).toHaveCount(2);
});
