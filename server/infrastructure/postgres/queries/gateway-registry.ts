import type { GatewayType } from "@sillwatch/contract";
import type { GatewayRecord } from "../../../domain/home/state";
import type { EpochMs } from "../../../domain/time";
import type { Database } from "../database";

/** The fields of the claim are null while no home has the device. */
export type GatewayListing = {
  serial: string;
  type: GatewayType;
  homeId: string | null;
  status: GatewayRecord["status"] | null;
  firmware: string | null;
  lastSeenAt: EpochMs | null;
};

export function readGatewayPage(
  database: Database,
  afterSerial: string,
  limit: number,
): Promise<GatewayListing[]> {
  return database
    .selectFrom("gatewayDevices as device")
    .leftJoin("gateways", (join) =>
      // PostgreSQL does not carry an inequality across a join, and would rescan earlier pages.
      join.onRef("gateways.serial", "=", "device.serial").on("gateways.serial", ">", afterSerial),
    )
    .select(["device.serial", "device.type", "homeId", "status", "firmware", "lastSeenAt"])
    .where("device.serial", ">", afterSerial)
    .orderBy("device.serial")
    .limit(limit)
    .execute();
}

export async function updateSecretHash(
  database: Database,
  serial: string,
  secretHash: string,
): Promise<void> {
  await database
    .updateTable("gatewayDevices")
    .set({ secretHash })
    .where("serial", "=", serial)
    .execute();
}

export async function countOnlineGateways(database: Database): Promise<number> {
  const { count } = await database
    .selectFrom("gateways")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("status", "=", "online")
    .executeTakeFirstOrThrow();
  return count;
}
