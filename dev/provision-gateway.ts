import type { GatewayType } from "@sillwatch/contract";
import { type RegisteredGateway, registerGateways } from "../server/admin/gateway-registry";
import { createDatabase } from "../server/infrastructure/postgres/database";
import { createPool } from "../server/infrastructure/postgres/pool";

/** Registers one gateway in a migrated database, as the factory would. */
export async function provisionGateway(
  databaseUrl: string,
  type: GatewayType,
  serial?: string,
): Promise<RegisteredGateway> {
  const pool = createPool(databaseUrl, { max: 1 });
  try {
    const [gateway] = await registerGateways(createDatabase(pool), { type, serial }, Date.now());
    return gateway as RegisteredGateway;
  } finally {
    await pool.end();
  }
}
