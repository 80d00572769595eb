import { CODE_LENGTHS, type GatewayType } from "@sillwatch/contract";
import type { EpochMs } from "../domain/time";
import type { Database } from "../infrastructure/postgres/database";
import {
  createGatewaySecret,
  createRandomCode,
  DIGITS,
  hashPairingCode,
  hashSecret,
  UNAMBIGUOUS_CHARACTERS,
} from "../infrastructure/secrets";

const SERIAL_PREFIX = "GW";

export type RegisteredGateway = {
  serial: string;
  type: GatewayType;
  pairingCode: string;
  secret: string;
};

/** Registers gateways as a factory would. Only hashes of `pairingCode` and `secret` are stored. */
export async function registerGateways(
  database: Database,
  { type, count = 1, serial }: { type: GatewayType; count?: number; serial?: string },
  now: EpochMs,
): Promise<RegisteredGateway[]> {
  const gateways = Array.from({ length: count }, () =>
    createGateway(type, serial ?? createSerial()),
  );
  const rows = gateways.map((gateway) => ({
    serial: gateway.serial,
    type,
    pairingCodeHash: hashPairingCode(gateway.serial, gateway.pairingCode),
    secretHash: hashSecret(gateway.secret),
    createdAt: now,
  }));
  await database.insertInto("gatewayDevices").values(rows).execute();
  return gateways;
}

function createGateway(type: GatewayType, serial: string): RegisteredGateway {
  const pairingCode = createRandomCode(DIGITS, CODE_LENGTHS.pairingCode);
  return { serial, type, pairingCode, secret: createGatewaySecret(serial) };
}

function createSerial(): string {
  const randomLength = CODE_LENGTHS.serial - SERIAL_PREFIX.length;
  return SERIAL_PREFIX + createRandomCode(UNAMBIGUOUS_CHARACTERS, randomLength);
}
