import {
  CODE_LENGTHS,
  DETECTION_TYPES,
  type DetectionType,
  normalizeCode,
} from "@sillwatch/contract";
import type { EpochMs } from "../time";

const MAXIMUM_TEXT_LENGTH = 128;
const SERIAL_PATTERN = new RegExp(`^[A-Z0-9]{${CODE_LENGTHS.serial}}$`);

/** Without an offset, `Date.parse` would read the time in the server's own zone. */
const ISO_INSTANT_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/i;

/** `sentAt` is the gateway's `ts`, or null if that is missing or invalid. */
type Envelope = { serial: string; sentAt: EpochMs | null; receivedAt: EpochMs };

export type SensorReport = Envelope & {
  type: DetectionType | "status";
  sensorSerial: string;
  level: number | null;
  batteryPct: number | null;
  rssi: number | null;
  isOpen: boolean | null;
  deduplicationKey: string | null;
};

export type Heartbeat = Envelope & {
  type: "heartbeat";
  firmware: string | null;
  bootId: string | null;
};

type Acknowledgement = Envelope & { type: "ack"; commandId: string; error: string | null };

export type ParsedMessage = SensorReport | Heartbeat | Acknowledgement;

export type InvalidMessage = { type: "invalid"; reason: string };

/**
 * Reads one gateway message. An invalid optional field or `ts` becomes null instead of failing,
 * which is why this is not a yup schema: a faulty reading must never cost the detection.
 */
export function parseMessage(json: unknown, receivedAt: EpochMs): ParsedMessage | InvalidMessage {
  if (typeof json !== "object" || json === null) return rejectMessage("message must be an object");
  const fields = json as Record<string, unknown>;
  const serial = parseSerial(fields.serial);
  if (serial === null) return rejectMessage(`serial must match ${SERIAL_PATTERN}`);
  const envelope = { serial, sentAt: parseInstant(fields.ts), receivedAt };

  if (fields.type === "heartbeat") {
    const firmware = parseText(fields.firmware);
    return { type: "heartbeat", firmware, bootId: parseText(fields.bootId), ...envelope };
  }
  if (fields.type === "ack") {
    const commandId = parseText(fields.commandId);
    if (commandId === null) return rejectMessage("commandId must be a non-empty string");
    const error = fields.error ? (parseText(fields.error) ?? "unspecified") : null;
    return { type: "ack", commandId, error, ...envelope };
  }
  return parseSensorReport(fields, envelope);
}

export function isSensorReport(message: ParsedMessage): message is SensorReport {
  return message.type !== "heartbeat" && message.type !== "ack";
}

export function parseSerial(value: unknown): string | null {
  if (typeof value !== "string") return null;
  if (SERIAL_PATTERN.test(value)) return value;
  const serial = normalizeCode(value);
  return SERIAL_PATTERN.test(serial) ? serial : null;
}

function parseSensorReport(
  fields: Record<string, unknown>,
  envelope: Envelope,
): SensorReport | InvalidMessage {
  const type = fields.type === "status" ? "status" : DETECTION_TYPES.find((t) => t === fields.type);
  if (!type) {
    return rejectMessage(`type must be ${DETECTION_TYPES.join(", ")}, status, heartbeat or ack`);
  }
  const sensorSerial = parseSerial(fields.sensor);
  if (sensorSerial === null) return rejectMessage(`sensor must match ${SERIAL_PATTERN}`);

  const report: SensorReport = {
    type,
    sensorSerial,
    level: parseInteger(fields.level, 1, 5),
    batteryPct: parseInteger(fields.battery, 0, 100),
    rssi: parseInteger(fields.rssi, -127, 20),
    isOpen: parseOpenState(type, fields.open),
    deduplicationKey: null,
    ...envelope,
  };
  if (type !== "status") report.deduplicationKey = buildDeduplicationKey(report, fields.id);
  return report;
}

/** Without an `id` or a valid `ts`, a repeat looks like a new detection, and is taken as one. */
function buildDeduplicationKey(report: SensorReport, id: unknown): string | null {
  const { serial, sensorSerial, type, sentAt, level } = report;
  const idText = typeof id === "string" || typeof id === "number" ? String(id) : "";
  if (idText !== "" && idText.length <= MAXIMUM_TEXT_LENGTH) {
    // JSON.stringify escapes the characters that PostgreSQL cannot store.
    return `${serial} ${JSON.stringify(idText)}`;
  }
  return sentAt === null ? null : `${serial} ${sentAt} ${sensorSerial} ${type} ${level}`;
}

function parseOpenState(type: SensorReport["type"], open: unknown): boolean | null {
  if (type === "open" || type === "close") return type === "open";
  return type === "status" && typeof open === "boolean" ? open : null;
}

function parseInstant(value: unknown): EpochMs | null {
  if (typeof value !== "string" || !ISO_INSTANT_PATTERN.test(value)) return null;
  const time = Date.parse(value);
  return Number.isNaN(time) ? null : time;
}

function parseInteger(value: unknown, min: number, max: number): number | null {
  return typeof value === "number" && value >= min && value <= max ? Math.floor(value) : null;
}

function parseText(value: unknown): string | null {
  if (typeof value !== "string" && typeof value !== "number") return null;
  const text = String(value).slice(0, MAXIMUM_TEXT_LENGTH);
  return text.replace(/[\p{Cc}\p{Cs}]/gu, "") || null;
}

function rejectMessage(reason: string): InvalidMessage {
  return { type: "invalid", reason };
}
