import { expect, test } from "@playwright/test";
import { createDatabaseName } from "../../test/harness/databases";
import { ApiClient } from "../ApiClient";
import { getDatabaseUrl } from "../database";
import { TEST_LOGINS, type TestLogin } from "../environment/sample-home";
import { startEnvironment } from "../environment/start-environment";
import { getImagePath } from "./image-path";

test.use({
  viewport: { width: 1280, height: 800 },
  // The sample home is in the system time zone.
  timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone,
});

test("workbench.png", async ({ page }) => {
  const environment = await startEnvironment({
    webAppUrl: String(process.env.WEB_APP),
    databaseUrl: getDatabaseUrl(createDatabaseName()),
  });
  try {
    await armSampleHome(new ApiClient(environment.serverUrl));
    await page.goto(environment.workbenchUrl);
    await expect(page.getByText("exit delay")).toBeVisible();
    await page.getByRole("article", { name: "Balcony window" }).getByText("Strike").click();
    await expect(page.getByText("Siren sounding").first()).toBeVisible();
    await page.getByRole("heading", { level: 1 }).hover();
    await page.screenshot({ path: getImagePath("workbench.png") });
  } finally {
    await environment.close();
  }
});

async function armSampleHome(client: ApiClient): Promise<void> {
  const { token } = await client.call("POST /auth/login", TEST_LOGINS[0] as TestLogin);
  const owner = client.withToken(token);
  const { homes } = await owner.call("GET /homes");
  for (const home of homes) await owner.call("POST /homes/:homeId/arm", { homeId: home.id });
}
