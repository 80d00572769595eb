import { randomUUID } from "node:crypto";
import { onTestFinished } from "vitest";
import { parseMessage } from "../../server/domain/gateway-link/parse-message";
import { createLookupPool } from "../../server/infrastructure/postgres/pool";
import { parseGatewaySecret } from "../../server/infrastructure/secrets";
import { commitSubmissions } from "../../server/services/gateway-link/commit-messages";
import { SnapshotCache } from "../../server/services/gateway-link/SnapshotCache";

/** Commits batches as a process would that receives no broadcast and dies before each push. */
export function createIsolatedWriter({ database, clock }) {
  const pool = createLookupPool(database.url, 1);
  onTestFinished(() => pool.end());
  const context = { pool, clock, snapshotCache: new SnapshotCache(), relayOutboxEntry() {} };
  return { pool, commitBatch: (...submissions) => commitSubmissions(context, submissions) };
}

export function createImpact({ server, gateway, sensor }, options = {}) {
  const {
    secret = gateway.credentials.secret,
    id = randomUUID(),
    arrivalIndex = 0,
    level,
  } = options;
  const credentials = parseGatewaySecret(secret);
  const message = { id, level, serial: credentials.serial, type: "impact", sensor: sensor.serial };
  return { ...credentials, arrivalIndex, messages: [parseMessage(message, server.clock.now())] };
}
