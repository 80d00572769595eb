import { createHome, expect, expectAccessible, signUp, test } from "../harness/browser";
import { getButton, getField, getScreenTitle } from "./helpers";

const PLACE_FIELD = "Town, postal code or coordinates";
const WEATHER_OFF = "Weather is off until this home has a position.";

async function searchPlace(page, text) {
  await getField(page, PLACE_FIELD).fill(text);
  await getButton(page, "Find place").click();
}

async function submitHome(page, owner) {
  await getButton(page, "Create home").click();
  await expect(getScreenTitle(page, "Add gateway")).toBeVisible();
  return (await owner.call("GET /homes")).homes[0];
}

test.describe("Create home", () => {
  let owner = null;

  test.beforeEach(async ({ page, server, openApp }) => {
    owner = await signUp(server);
    await openApp(owner, { path: "create-home" });
    await getField(page, "Name").fill("Apartment");
  });

  test("a confirmed place gives the home its position and time zone", async ({ page }) => {
    await expectAccessible(page);
    await searchPlace(page, "paris tx");
    await expect(page.getByRole("dialog", { name: "Confirm the place" })).toBeVisible();
    await expectAccessible(page);

    await page.getByRole("button", { name: "Paris, Texas" }).click();

    expect(await submitHome(page, owner)).toMatchObject({
      name: "Apartment",
      area: "Paris, Texas",
      lat: expect.closeTo(33.66, 1),
      timezone: "America/Chicago",
    });
  });

  test("a typed postal code is offered for confirmation on submit", async ({ page }) => {
    await getField(page, PLACE_FIELD).fill("１５４ー００１７");

    await getButton(page, "Create home").click();

    await expect(page.getByRole("button", { name: "東京都世田谷区" })).toBeVisible();
    expect((await owner.call("GET /homes")).homes).toEqual([]);
  });

  test("an unresolved place still makes a home, and says that weather is off", async ({ page }) => {
    await getField(page, PLACE_FIELD).fill("Qqqq");

    expect(await submitHome(page, owner)).toMatchObject({ area: "Qqqq", lat: null, lon: null });
    await expect(page.getByText(WEATHER_OFF).filter({ visible: true })).toBeVisible();
  });

  test("coordinates that are out of range get their cause at the field", async ({ page }) => {
    await searchPlace(page, "139.65, 35.64");

    await expect(getField(page, PLACE_FIELD)).toHaveAccessibleDescription(/^Latitude is a number/);
  });

  test("device location is used once the user says they are there", async ({ page, context }) => {
    await context.grantPermissions(["geolocation"]);
    await context.setGeolocation({ latitude: 33.66012, longitude: -95.55034 });
    await getButton(page, "Use my location").click();
    await expect(page.getByRole("dialog", { name: "Are you at this home now?" })).toBeVisible();
    await expectAccessible(page);

    await getButton(page, "Yes, I'm there").click();

    await expect(getField(page, PLACE_FIELD)).toHaveValue("Paris, Texas");
    expect(await submitHome(page, owner)).toMatchObject({ lat: 33.66, lon: -95.55 });
  });

  test("refused location access asks for a typed place", async ({ page, context }) => {
    await context.grantPermissions([]);
    await getButton(page, "Use my location").click();

    await getButton(page, "Yes, I'm there").click();

    await expect(page.getByRole("alert")).toContainText("Location access is turned off.");
  });

  test("the time zone is chosen from a searchable list", async ({ page }) => {
    await getButton(page, "Time zone, Tokyo, Japan").click();
    await getField(page, "Search by city or zone").fill("reykjavík");
    await expectAccessible(page);

    await page.getByRole("radio", { name: "Reykjavik" }).click();

    expect(await submitHome(page, owner)).toMatchObject({ timezone: "Atlantic/Reykjavik" });
  });

  test("a name of 41 characters is refused at the field and kept", async ({ page }) => {
    const nameField = getField(page, "Name");
    await nameField.fill("家".repeat(41));

    await getButton(page, "Create home").click();

    await expect(nameField).toHaveAccessibleDescription("Enter a name of 1 to 40 characters.");
    await expect(nameField).toHaveValue("家".repeat(41));
  });
});

test.describe("Home location", () => {
  test("an owner who moves changes the place and the zone", async ({ page, server, openApp }) => {
    const { home, owner } = await createHome(server);
    await openApp(owner, { path: `homes/${home.id}/settings` });
    await page.getByRole("button", { name: "Place and time zone" }).click();
    await expect(getField(page, PLACE_FIELD)).toHaveValue("Setagaya, Tokyo");
    await expectAccessible(page);

    await searchPlace(page, "Paris, Texas");
    await page.getByRole("button", { name: "Paris, Texas" }).click();
    await getButton(page, "Save").click();

    await expect(page.getByRole("button", { name: "Texas · America/Chicago" })).toBeVisible();
  });

  test("a mistyped place does not drop the saved position", async ({ page, server, openApp }) => {
    const { home, owner } = await createHome(server);
    await openApp(owner, { path: `homes/${home.id}/location` });
    await getField(page, PLACE_FIELD).fill("Qqqq");

    await getButton(page, "Save").click();

    await expect(getField(page, PLACE_FIELD)).toHaveAccessibleDescription(/^No place found/);
    expect((await home.getDashboard()).home.lat).toBe(35.646);
  });
});
