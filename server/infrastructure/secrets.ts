import { hash, randomBytes, randomInt } from "node:crypto";
import { CODE_LENGTHS } from "@sillwatch/contract";
import { parseSerial } from "../domain/gateway-link/parse-message";

export const DIGITS = "0123456789";

/** Omits 0, O, 1, I and L, which look alike in print. */
export const UNAMBIGUOUS_CHARACTERS = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export type GatewayCredentials = { serial: string; secretHash: string };

export function createRandomToken(): string {
  return randomBytes(32).toString("base64url");
}

export function createRandomCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");
}

export function hashSecret(secret: string): string {
  return hash("sha256", secret, "base64url");
}

export function hashPairingCode(serial: string, pairingCode: string): string {
  return hashSecret(`${serial}.${pairingCode}`);
}

/** The serial is part of the secret, so that a call can be routed before the database is read. */
export function createGatewaySecret(serial: string): string {
  return `${serial}.${createRandomToken()}`;
}

/** The result is unverified until `secretHash` is compared with the stored hash for `serial`. */
export function parseGatewaySecret(secret: string): GatewayCredentials | null {
  const serial = parseSerial(secret.slice(0, CODE_LENGTHS.serial));
  return serial === null ? null : { serial, secretHash: hashSecret(secret) };
}
