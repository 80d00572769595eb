import { parseArgs } from "node:util";
import {
  CODE_LENGTHS,
  GATEWAY_TYPES,
  type GatewayType,
  parseInput,
  serialField,
} from "@sillwatch/contract";

const MAX_ADD_COUNT = 1_000_000;

export const USAGE = `Usage: npm run -s admin -- gateways <command>

  add --type wifi|sim [--count N] [--serial S]   Register gateways and print their credentials
  list                                           Print every gateway with its home and status
  release SERIAL                                 Remove a gateway from its home, and disarm that home
  replace-secret SERIAL                          Print a new secret, and end the old one`;

export type AddCommand = { name: "add"; type: GatewayType; count: number; serial?: string };

export type AdminCommand =
  AddCommand | { name: "list" } | { name: "release" | "replace-secret"; serial: string };

export function parseCommand([group, name, ...args]: string[]): AdminCommand {
  if (group !== "gateways") throw new Error('The first argument must be "gateways"');
  switch (name) {
    case "add":
      return parseAddCommand(args);
    case "list":
      if (args.length > 0) throw new Error("list takes no arguments");
      return { name };
    case "release":
    case "replace-secret":
      return { name, serial: parseSerialArgument(args) };
    default:
      throw new Error("The command must be add, list, release or replace-secret");
  }
}

function parseAddCommand(args: string[]): AddCommand {
  const { values } = parseArgs({
    args,
    options: { type: { type: "string" }, count: { type: "string" }, serial: { type: "string" } },
  });
  const type = GATEWAY_TYPES.find((name) => name === values.type?.toLowerCase());
  if (!type) throw new Error(`--type must be ${GATEWAY_TYPES.join(" or ")}`);

  const count = Number(values.count ?? 1);
  if (!Number.isInteger(count) || count < 1 || count > MAX_ADD_COUNT) {
    throw new Error(`--count must be an integer from 1 to ${MAX_ADD_COUNT}`);
  }
  if (values.serial === undefined) return { name: "add", type, count };
  if (count !== 1) throw new Error("--serial names one gateway, so --count must be 1");
  return { name: "add", type, count, serial: normalizeSerial(values.serial) };
}

/** Accepts `SERIAL`, or `--serial SERIAL` as `add` does. */
function parseSerialArgument(args: string[]): string {
  const options = { serial: { type: "string" } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  return normalizeSerial([values.serial, ...positionals].join(""));
}

function normalizeSerial(text: string): string {
  const result = parseInput(serialField, text);
  if (!result.ok) throw new Error(`A serial must be ${CODE_LENGTHS.serial} letters and digits`);
  return result.value;
}
