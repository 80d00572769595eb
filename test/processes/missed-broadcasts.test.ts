import { expect, test } from "vitest";
import { connectSocket, waitUntil } from "../harness";
import { startDeployment } from "../harness/process/deployment";
import { redirectClient } from "./two-processes";

test("a process that was cut off from the database applies what the other did meanwhile", async () => {
  const { homes, database, databaseProxy, startSecondServer } = await startDeployment(2);
  const [{ server, homeId, owner, members, rawGateway, sensor }, otherHome] = homes;
  const heldPoll = rawGateway.pollCommands(30);
  const second = await startSecondServer({ DATABASE_URL: database.url });
  const ownerSocket = await connectSocket(server, owner, homeId);
  const memberSocket = await connectSocket(server, members[0], homeId);
  const signedOutSocket = await connectSocket(server, otherHome.owner);

  databaseProxy.startFault("refuse");
  const client = redirectClient(owner, second);
  await client.call("DELETE /homes/:homeId/members/:userId", { homeId, userId: members[0].id });
  await client.call("POST /homes/:homeId/disarm", { homeId });
  await redirectClient(otherHome.owner, second).call("POST /auth/logout");
  databaseProxy.endFault();

  expect((await heldPoll).body.commands).toMatchObject([{ cmd: "disarm" }]);
  await ownerSocket.waitForMessage("cache:invalidate");
  await waitUntil(() => signedOutSocket.client.disconnected);
  await sensor.open();
  await ownerSocket.waitForMessage("event:new");
  expect(await memberSocket.joinHome(homeId)).toEqual({ ok: false });
  expect(memberSocket.getPayloads("event:new")).toEqual([]);
});
