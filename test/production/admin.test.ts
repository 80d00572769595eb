import { LIMITS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { parseCommand } from "../../server/admin/parse-command";
import {
  createEmptyDatabase,
  HOME_INPUT,
  RawGateway,
  setUpHome,
  signUp,
  startTestServer,
  type TestDatabase,
} from "../harness";
import { runScript } from "./run-script";

async function runAdmin(database: TestDatabase, ...args: string[]) {
  const env = { DATABASE_URL: database.url };
  const result = await runScript("admin/main.ts", { args: ["gateways", ...args], env });
  const lines = result.stdout.split("\n").filter(Boolean);
  return { ...result, rows: lines.map((line) => JSON.parse(line)) };
}

test("add prints credentials that work, and stores neither in plain text", async () => {
  const server = await startTestServer();

  const { rows } = await runAdmin(
    server.database,
    "add",
    "--type",
    "SIM",
    "--serial",
    "gw7k-2m9q-1a4b",
  );

  expect(rows).toEqual([
    {
      serial: "GW7K2M9Q1A4B",
      type: "sim",
      pairingCode: expect.stringMatching(/^\d{6}$/),
      secret: expect.any(String),
    },
  ]);
  expect((await new RawGateway(server.url, rows[0], server.clock).pollCommands()).status).toBe(200);
  const [stored] = await server.database.query("select * from gateway_devices");
  expect(Object.values(stored)).not.toContain(rows[0].secret);
  expect(Object.values(stored)).not.toContain(rows[0].pairingCode);
});

test("add migrates an empty database, and list shows more gateways than one INSERT holds", async () => {
  const database = await createEmptyDatabase();

  const added = await runAdmin(database, "add", "--type", "wifi", "--count", "14001");
  const listed = await runAdmin(database, "list");

  expect(added.rows).toHaveLength(14_001);
  expect(listed.rows.map(({ serial }) => serial)).toEqual(
    added.rows.map(({ serial }) => serial).sort(),
  );
});

test("release disarms the home and lets another home claim the gateway", async () => {
  const { server, home, homeId, gateway, rawGateway } = await setUpHome();
  const { serial, type, pairingCode } = gateway.credentials;
  await home.arm();
  const heldPoll = rawGateway.pollCommands(LIMITS.commandWaitSeconds);

  const { rows } = await runAdmin(server.database, "release", serial);

  expect(rows).toEqual([{ serial, releasedFromHomeId: homeId }]);
  expect((await heldPoll).body.pairingId).toBeNull();
  expect(await home.getDashboard()).toMatchObject({
    home: { armState: "disarmed" },
    gateway: null,
  });
  const nextOwner = await signUp(server);
  const nextHome = await nextOwner.call("POST /homes", HOME_INPUT);
  const claim = { homeId: nextHome.id, serial, type, pairingCode };
  expect(await nextOwner.call("POST /homes/:homeId/gateway", claim)).toMatchObject({ serial });
});

test("replace-secret ends the old secret's held poll and keeps the pairing", async () => {
  const { server, gateway, rawGateway } = await setUpHome();
  const heldPoll = rawGateway.pollCommands(LIMITS.commandWaitSeconds);

  const { rows } = await runAdmin(server.database, "replace-secret", gateway.credentials.serial);

  expect((await heldPoll).status).toBe(401);
  expect((await rawGateway.postEvents({ type: "heartbeat" })).status).toBe(401);
  const { body } = await new RawGateway(server.url, rows[0], server.clock).pollCommands();
  expect(body.pairingId).toBe(gateway.state.pairingId);
});

test("a duplicate, unknown or unclaimed serial fails with one line", async () => {
  const database = await createEmptyDatabase();
  const addArguments = ["add", "--type", "wifi", "--serial", "GW7K2M9Q1A4B"];
  await runAdmin(database, ...addArguments);

  const results = await Promise.all([
    runAdmin(database, ...addArguments),
    runAdmin(database, "replace-secret", "GW0000000000"),
    runAdmin(database, "release", "GW7K2M9Q1A4B"),
  ]);

  expect(results).toMatchObject([
    { exitCode: 1, stdout: "", stderr: "Gateway GW7K2M9Q1A4B is already registered\n" },
    { exitCode: 1, stdout: "", stderr: "Gateway GW0000000000 is not registered\n" },
    { exitCode: 1, stdout: "", stderr: "Gateway GW7K2M9Q1A4B is not in any home\n" },
  ]);
});

test.each([
  ["gateways add", "--type must be wifi or sim"],
  ["gateways add --type wifi --count 1.5", "--count must be an integer"],
  ["gateways add --type wifi --count 2 --serial GW7K2M9Q1A4B", "--count must be 1"],
  ["gateways add --kind wifi", "Unknown option '--kind'"],
  ["gateways release", "A serial must be 12 letters and digits"],
  ["gateways delete", "must be add, list, release or replace-secret"],
])("`%s` is refused with its cause", (commandLine, message) => {
  expect(() => parseCommand(commandLine.split(" "))).toThrow(message);
});
