import { unpairGateway } from "../domain/home/gateway-pairing";
import { toIsoDateTime } from "../domain/time";
import { publishBroadcasts } from "../infrastructure/postgres/broadcast-channel";
import { isUniqueViolation } from "../infrastructure/postgres/errors";
import {
  findGatewayDevice,
  type GatewayDevice,
} from "../infrastructure/postgres/queries/gateway-devices";
import {
  readGatewayPage,
  updateSecretHash,
} from "../infrastructure/postgres/queries/gateway-registry";
import { createGatewaySecret, hashSecret } from "../infrastructure/secrets";
import type { ServiceContext } from "../services/context";
import { updateHomes } from "../services/homes/home-state";
import { registerGateways } from "./gateway-registry";
import type { AddCommand, AdminCommand } from "./parse-command";

export type AdminContext = Pick<ServiceContext, "database" | "pool" | "clock" | "relayOutboxEntry">;

/** Keeps one INSERT far below PostgreSQL's 65,535 parameters. */
const CHUNK_ROW_COUNT = 1_000;

/** Yields the command's output rows in chunks, each after its commit. */
export async function* runCommand(
  context: AdminContext,
  command: AdminCommand,
): AsyncGenerator<object[]> {
  if (command.name === "add") yield* addGateways(context, command);
  else if (command.name === "list") yield* listGateways(context);
  else if (command.name === "release") yield [await releaseGateway(context, command.serial)];
  else yield [await replaceSecret(context, command.serial)];
}

async function* addGateways(
  { database, clock }: AdminContext,
  { type, count, serial }: AddCommand,
): AsyncGenerator<object[]> {
  for (let addedCount = 0; addedCount < count; addedCount += CHUNK_ROW_COUNT) {
    const chunk = { type, serial, count: Math.min(CHUNK_ROW_COUNT, count - addedCount) };
    yield await registerGateways(database, chunk, clock.now()).catch((error: unknown) => {
      throw serial && isUniqueViolation(error)
        ? new Error(`Gateway ${serial} is already registered`)
        : error;
    });
  }
}

async function* listGateways({ database }: AdminContext): AsyncGenerator<object[]> {
  let afterSerial: string | undefined = "";
  while (afterSerial !== undefined) {
    const page = await readGatewayPage(database, afterSerial, CHUNK_ROW_COUNT);
    yield page.map((gateway) => ({ ...gateway, lastSeenAt: toIsoDateTime(gateway.lastSeenAt) }));
    afterSerial = page.at(-1)?.serial;
  }
}

async function releaseGateway(context: AdminContext, serial: string): Promise<object> {
  const { homeId } = await getGatewayDevice(context, serial);
  await updateHomes(context, homeId ? [homeId] : [], ([decision]) => {
    // Checked under the lock, because the owner may have replaced the gateway meanwhile.
    if (decision?.state.gateway?.serial !== serial) {
      throw new Error(`Gateway ${serial} is not in any home`);
    }
    unpairGateway(decision, null);
  });
  return { serial, releasedFromHomeId: homeId };
}

async function replaceSecret(context: AdminContext, serial: string): Promise<object> {
  await getGatewayDevice(context, serial);
  const secret = createGatewaySecret(serial);
  await context.database.transaction().execute(async (transaction) => {
    await updateSecretHash(transaction, serial, hashSecret(secret));
    await publishBroadcasts(transaction, [{ kind: "gatewayChanged", serial }]);
  });
  return { serial, secret };
}

async function getGatewayDevice(context: AdminContext, serial: string): Promise<GatewayDevice> {
  const device = await findGatewayDevice(context.database, serial);
  if (!device) throw new Error(`Gateway ${serial} is not registered`);
  return device;
}
