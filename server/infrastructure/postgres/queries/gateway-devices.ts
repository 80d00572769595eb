import type { GatewayType } from "@sillwatch/contract";
import type { Database } from "../database";

export type GatewayDevice = {
  serial: string;
  type: GatewayType;
  pairingCodeHash: string;
  /** The home that has claimed the device. */
  homeId: string | null;
};

export function findGatewayDevice(
  database: Database,
  serial: string,
): Promise<GatewayDevice | undefined> {
  return database
    .selectFrom("gatewayDevices as device")
    .leftJoin("gateways", "gateways.serial", "device.serial")
    .select(["device.serial", "device.type", "device.pairingCodeHash", "gateways.homeId"])
    .where("device.serial", "=", serial)
    .executeTakeFirst();
}
