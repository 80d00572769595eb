import { randomUUID } from "node:crypto";
import { DETECTION_TYPES } from "@sillwatch/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { connectSocket, setUpHome, signUp } from "../harness";
import {
  createMalformedFields,
  malformedBody,
  malformedText,
  malformedValue,
  SEED,
} from "./arbitraries";

const MESSAGE_FIELDS = [
  ...["serial", "ts", "type", "sensor", "id", "level", "battery", "rssi", "open"],
  ...["firmware", "bootId", "commandId", "error"],
];

test("a malformed gateway message harms no detection in its batch", async () => {
  const { server, home, rawGateway, sensor } = await setUpHome();
  await home.arm();
  const envelope = { serial: rawGateway.credentials.serial, sensor: sensor.serial };
  const editedMessage = fc
    .tuple(
      fc.constantFrom(...DETECTION_TYPES, "status", "heartbeat", "ack"),
      createMalformedFields(MESSAGE_FIELDS, malformedValue),
    )
    .map(([type, fields]) => ({ ...envelope, type, commandId: "unknown", ...fields }));
  const messages = fc.array(fc.oneof(editedMessage, editedMessage, malformedValue));
  const runCount = 200;

  await fc.assert(
    fc.asyncProperty(messages, messages, async (before, after) => {
      const ts = new Date(server.clock.now());
      const detection = { ...envelope, type: "impact", ts, id: `valid-${randomUUID()}` };
      const batch = [...before, detection, ...after];
      const { status, body } = await rawGateway.send("POST", "/gateway/events", batch);
      expect(status).toBe(200);
      expect(body.rejected.map(({ index }) => index)).not.toContain(before.length);
    }),
    { seed: SEED, numRuns: runCount },
  );

  const alarms = await server.database.query(
    "select from events where deduplication_key like '%valid-%' and incident_id is not null",
  );
  expect(alarms).toHaveLength(runCount);
  expect((await home.getDashboard()).gateway).toMatchObject({ sirenActive: true });
});

test("the gateway link survives malformed bodies and wait times", async () => {
  const { homeId, owner, rawGateway } = await setUpHome();
  // A waiting command makes a poll with a valid `wait` return at once.
  await owner.call("POST /homes/:homeId/arm", { homeId });

  await fc.assert(
    fc.asyncProperty(malformedBody, malformedText, async (body, wait) => {
      const post = await rawGateway.send("POST", "/gateway/events", body);
      const poll = await rawGateway.send(
        "GET",
        `/gateway/commands?${new URLSearchParams({ wait })}`,
      );
      expect([200, 400]).toEqual(expect.arrayContaining([post.status, poll.status]));
    }),
    { seed: SEED, numRuns: 150 },
  );
});

test("a malformed home:join is refused and leaves the socket usable", async () => {
  const { server, homeId, owner } = await setUpHome();
  const socket = await connectSocket(server, owner);
  const name = fc.constantFrom("home:join", "error", "event:new", "__proto__", "");

  await fc.assert(
    fc.asyncProperty(name, fc.array(malformedValue), malformedValue, async (name, args, id) => {
      socket.client.emit(name, ...args);
      expect(await socket.joinHome(id)).toEqual({ ok: false });
    }),
    { seed: SEED, numRuns: 150 },
  );

  expect(await socket.joinHome(homeId)).toEqual({ ok: true });
});

test("a malformed handshake token is refused", async () => {
  const { server } = await setUpHome();

  await fc.assert(
    fc.asyncProperty(malformedValue, async (token) => {
      await expect(connectSocket(server, { token })).rejects.toThrow("notSignedIn");
    }),
    { seed: SEED, numRuns: 50 },
  );
});

test("malformed Socket.IO packets harm no other client", async () => {
  const { server, homeId, owner, sensor } = await setUpHome();
  const ownerSocket = await connectSocket(server, owner, homeId);
  const stranger = await signUp(server);
  const header = fc.constantFrom("0", "1", "2", "21", "3", "4", "51-", "6", "9", "0/other,");
  const payload = fc.oneof(
    malformedText,
    fc.array(malformedValue).map((args) => JSON.stringify(args)),
  );

  await fc.assert(
    fc.asyncProperty(header, payload, async (header, payload) => {
      const { client } = await connectSocket(server, stranger);
      await new Promise((resolve) => client.io.engine.write(`${header}${payload}`, {}, resolve));
      client.close();
    }),
    { seed: SEED, numRuns: 80 },
  );

  await sensor.open();
  expect(await ownerSocket.waitForMessage("event:new")).toMatchObject({ type: "open" });
});
