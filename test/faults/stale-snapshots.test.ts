import { expect, test } from "vitest";
import { createGatewaySecret, hashSecret } from "../../server/infrastructure/secrets";
import { setUpArmedHome } from "../api/alarm-helpers";
import { connectSocket, createHome } from "../harness";
import { createImpact, createIsolatedWriter } from "./isolated-writer";

/** An armed home whose snapshot `writer` has cached, after one alarm with the id "first". */
async function setUpCachedHome() {
  const fixture = await setUpArmedHome();
  const writer = createIsolatedWriter(fixture.server);
  await fixture.server.sweep();
  await writer.commitBatch(createImpact(fixture, { id: "first" }));
  return { ...fixture, writer };
}

async function replaceSecret({ server, gateway }) {
  const { serial } = gateway.credentials;
  const secret = createGatewaySecret(serial);
  const query = "update gateway_devices set secret_hash = $1 where serial = $2";
  await server.database.query(query, [hashSecret(secret), serial]);
  return secret;
}

const CHANGES = {
  "a disarm": ({ home }) => home.disarm(),
  "a sensor's rename": ({ owner, sensor }) =>
    owner.call("PATCH /sensors/:sensorId", { sensorId: sensor.id, name: "Porch" }),
  "a sensor's removal": ({ owner, sensor }) =>
    owner.call("DELETE /sensors/:sensorId", { sensorId: sensor.id }),
  "a check-in": ({ sensor }) => sensor.reportBattery(60),
  "a heartbeat": ({ rawGateway }) => rawGateway.postEvents({ type: "heartbeat" }),
  "a socket's join": ({ server, owner, homeId }) => connectSocket(server, owner, homeId),
  "the home's deletion": ({ owner, homeId }) => owner.call("DELETE /homes/:homeId", { homeId }),
  "a replaced secret": replaceSecret,
  "an operator's SQL": ({ server }) => server.database.query("update gateways set boot_id = ''"),
};

test.each(Object.entries(CHANGES))(
  "a snapshot from before %s is refused",
  async (_, applyChange) => {
    const fixture = await setUpCachedHome();

    await applyChange(fixture);

    expect(await fixture.writer.commitBatch(createImpact(fixture))).toEqual(["conflict"]);
  },
);

test("a burst commits on its cached snapshot without a conflict", async () => {
  const fixture = await setUpCachedHome();

  await fixture.writer.commitBatch(createImpact(fixture));
  await fixture.writer.commitBatch(createImpact(fixture));

  expect(await fixture.home.getEvents("impact")).toHaveLength(3);
});

test("a repeat that a cached snapshot cannot know of is accepted on its retry, and not stored", async () => {
  const fixture = await setUpCachedHome();
  const repeat = createImpact(fixture, { id: "first" });

  expect(await fixture.writer.commitBatch(repeat)).toEqual(["conflict"]);
  expect(await fixture.writer.commitBatch(repeat)).toMatchObject([{ unknownSensorMessages: [] }]);
  expect(await fixture.home.getEvents("impact")).toHaveLength(1);
});

test("a conflict stores nothing of its home, and the rest of the batch commits", async () => {
  const stale = await setUpCachedHome();
  const other = await createHome(stale.server);
  await stale.home.disarm();
  await stale.server.advanceTime(1_000);
  const dashboard = await stale.home.getDashboard();

  await stale.writer.commitBatch(createImpact(stale), createImpact(other));

  expect(await stale.home.getDashboard()).toEqual(dashboard);
  expect(await other.home.getEvents("impact")).toHaveLength(1);
});

test("a replaced secret stores nothing in a batch with the new one", async () => {
  const fixture = await setUpCachedHome();
  const secret = await replaceSecret(fixture);

  await fixture.writer.commitBatch(createImpact(fixture), createImpact(fixture, { secret }));

  expect(await fixture.home.getEvents("impact")).toHaveLength(2);
});

test("a detection that meets a stale snapshot is judged by the current state", async () => {
  const { server, home, sensor } = await setUpArmedHome();
  await sensor.strike();
  await server.database.query("update homes set arm_state = 'disarmed'");

  await sensor.open();

  expect(await home.getEvents("open")).toMatchObject([{ alarm: false }]);
});

test("a retried request is applied before one that arrived after it", async () => {
  const fixture = await setUpCachedHome();
  const retried = createImpact(fixture, { arrivalIndex: 1, level: 1 });
  const later = createImpact(fixture, { arrivalIndex: 2, level: 2 });

  await fixture.writer.commitBatch(later, retried);

  expect(await fixture.home.getSensor(fixture.sensor.id)).toMatchObject({ lastLevel: 2 });
});
