import fastify from "fastify";
import { expect, onTestFinished, test } from "vitest";
import { StandInGateway } from "../StandInGateway";
import { createFirmware } from "./firmware-fixture";

test.each([
  [400, 0],
  [429, 1],
  [503, 1],
])("after status %i the backlog holds %i messages", async (status, expectedLength) => {
  const app = fastify({ forceCloseConnections: true });
  app.post("/gateway/events", (_request, reply) => reply.code(status).send({}));
  onTestFinished(() => app.close());
  const { firmware, device, clock } = createFirmware();
  const gateway = new StandInGateway({
    serverUrl: await app.listen({ host: "127.0.0.1", port: 0 }),
    credentials: { serial: "GW7K2M9Q1A4B", type: "wifi", pairingCode: "123456", secret: "secret" },
    clock,
    state: { ...firmware.getState(), lastHeartbeatAt: clock.now() },
  });

  await gateway.detect(device, "impact", 4);

  expect(gateway.state.backlog).toHaveLength(expectedLength);
});
