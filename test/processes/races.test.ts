import { expect, test } from "vitest";
import { createGateway, createHome, HOME_INPUT, RawGateway, signUp } from "../harness";
import { redirectClient, useTwoProcesses } from "./two-processes";

const cluster = useTwoProcesses();

/** Each race runs several times, since one run shows only one interleaving. */
const RACE_OPTIONS = { repeats: 4 };

async function signUpOnEachProcess() {
  const { first, second } = cluster;
  return [await signUp(first), redirectClient(await signUp(first), second)];
}

test("two uses of an invite admit one user", RACE_OPTIONS, async () => {
  const { homeId, owner } = await createHome(cluster.first);
  const { code } = await owner.call("POST /invites", { homeId, email: "member@example.com" });
  const users = await signUpOnEachProcess();

  const responses = await Promise.all(
    users.map((user) => user.request("POST /invites/accept", { code })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await owner.call("GET /homes/:homeId/members", { homeId })).members).toHaveLength(2);
});

test("two claims of a gateway leave it in one home", RACE_OPTIONS, async () => {
  const gateway = await createGateway(cluster.first);
  const { serial, type, pairingCode } = gateway.credentials;
  const claims = await Promise.all(
    (await signUpOnEachProcess()).map(async (user) => ({
      user,
      homeId: (await user.call("POST /homes", HOME_INPUT)).id,
    })),
  );

  const responses = await Promise.all(
    claims.map(({ user, homeId }) =>
      user.request("POST /homes/:homeId/gateway", { homeId, serial, type, pairingCode }),
    ),
  );
  await gateway.sync();

  const dashboards = await Promise.all(
    claims.map(({ user, homeId }) => user.call("GET /homes/:homeId", { homeId })),
  );
  for (const { status } of responses) expect([200, 409]).toContain(status);
  expect(dashboards.flatMap((dashboard) => dashboard.gateway ?? [])).toMatchObject([
    { serial, status: "online" },
  ]);
});

test("arm against disarm leaves the home, history and gateway agreeing", RACE_OPTIONS, async () => {
  const { home, homeId, owner, gateway } = await createHome(cluster.first);
  const secondClient = redirectClient(owner, cluster.second);

  await Promise.all(
    Array.from({ length: 10 }).flatMap(() => [
      owner.call("POST /homes/:homeId/arm", { homeId }),
      secondClient.call("POST /homes/:homeId/disarm", { homeId }),
    ]),
  );
  await gateway.sync();

  const types = (await home.getEvents()).map(({ type }) => type).reverse();
  const changes = types.filter((type) => type === "armed" || type === "disarmed");
  expect(changes).toEqual(changes.map((_, index) => (index % 2 === 0 ? "armed" : "disarmed")));
  const armState = changes.at(-1);
  expect((await home.getDashboard()).home).toMatchObject({ armState, armPending: false });
  expect(gateway.isArmed).toBe(armState === "armed");
});

test(
  "deleting a home during an alarm fails no call and frees the gateway",
  RACE_OPTIONS,
  async () => {
    const { home, homeId, owner, gateway, rawGateway, sensor } = await createHome(cluster.first);
    await home.arm();
    await sensor.strike();

    let isDeleted = false;
    const deletion = redirectClient(owner, cluster.second)
      .request("DELETE /homes/:homeId", { homeId })
      .finally(() => {
        isDeleted = true;
      });
    const statuses = new Set<number>();
    for (let id = 0; !isDeleted; id += 1) {
      const message = { id: `race-${id}`, type: "impact", sensor: sensor.serial };
      statuses.add((await rawGateway.postEvents(message)).status);
    }
    await gateway.sync();
    await cluster.first.waitForJobs();

    expect((await deletion).status).toBe(204);
    expect(statuses).toEqual(new Set([200]));
    expect(gateway).toMatchObject({ isArmed: false, isSirenSounding: false });
    expect(await cluster.first.database.query("select id from graphile_worker.jobs")).toEqual([]);
  },
);

test("a burst split between the processes is one incident", RACE_OPTIONS, async () => {
  const { home, gateway, rawGateway, sensor } = await createHome(cluster.first);
  await home.arm();
  const gateways = [rawGateway, new RawGateway(cluster.second.url, gateway.credentials, Date)];

  await Promise.all(
    Array.from({ length: 30 }, (_, id) =>
      gateways[id % 2].postEvents({ id, type: "impact", sensor: sensor.serial }),
    ),
  );

  const incidentIds = (await home.getEvents("impact")).map(({ incidentId }) => incidentId);
  expect(incidentIds).toEqual(Array(30).fill(incidentIds[0] ?? "an incident id"));
});

test("a detection sent to both processes is stored once", RACE_OPTIONS, async () => {
  const { home, gateway, rawGateway, sensor } = await createHome(cluster.first);
  const gateways = [rawGateway, new RawGateway(cluster.second.url, gateway.credentials, Date)];
  const message = { id: "repeated", type: "impact", sensor: sensor.serial };

  const responses = await Promise.all(gateways.map((client) => client.postEvents(message)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  expect(await home.getEvents("impact")).toHaveLength(1);
});
