import { LIMITS } from "@sillwatch/contract";
import { expect, it } from "vitest";
import { connectSocket, HOME_INPUT, setUpHome, signUp, startTestServer } from "../harness";
import { setUpArmedHome } from "./alarm-helpers";

it("creates a home without a position, with the default settings", async () => {
  const owner = await signUp(await startTestServer());

  const home = await owner.call("POST /homes", { name: "Shop", timezone: "america/new york" });

  expect(home).toMatchObject({
    ownerId: owner.id,
    timezone: "America/New_York",
    lat: null,
    armState: "disarmed",
    sirenSeconds: 120,
    voiceWarnings: true,
  });
});

it("refuses an unknown time zone at the field", async () => {
  const owner = await signUp(await startTestServer());

  const response = await owner.request("POST /homes", { name: "Shop", timezone: "Mars/Olympus" });

  expect(response).toMatchObject({ status: 400, body: { field: "timezone" } });
});

it("limits a user to 200 owned homes, also under concurrency", async () => {
  const owner = await signUp(await startTestServer({ adapters: () => ({}) }));

  const responses = await Promise.all(
    Array.from({ length: LIMITS.ownedHomesPerUser + 2 }, () =>
      owner.request("POST /homes", HOME_INPUT),
    ),
  );

  const refusalCodes = responses
    .filter(({ status }) => status !== 200)
    .map(({ body }) => body.code);
  expect(refusalCodes).toEqual(["homeLimit", "homeLimit"]);
});

it("lists a home with the caller's role, its gateway's status and its siren", async () => {
  const { home, members, sensor } = await setUpArmedHome({ memberCount: 1 });
  await sensor.strike();
  const [alarm] = await home.getEvents("impact");

  const { homes } = await members[0].call("GET /homes");

  expect(homes).toMatchObject([
    { role: "member", gatewayStatus: "online", guardingSensorCount: 1, sirenAlertId: alarm.id },
  ]);
});

it("changes only the settings that a PATCH names", async () => {
  const { home, homeId, owner } = await setUpHome();
  const before = (await home.getDashboard()).home;

  const response = await owner.send("PATCH", `/homes/${homeId}`, {
    name: "Flat",
    armState: "armed",
  });

  expect(response.body).toEqual({ ...before, name: "Flat" });
});

it("tells every member when a home is deleted", async () => {
  const { server, homeId, owner, members } = await setUpHome({ memberCount: 1 });
  const socket = await connectSocket(server, members[0], homeId);

  await owner.call("DELETE /homes/:homeId", { homeId });

  expect(await socket.waitForMessage("home:removed")).toEqual({ homeId });
});
