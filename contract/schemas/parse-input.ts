import { type Schema, ValidationError } from "yup";
import { toValidationCode, type ValidationCode } from "./validation-messages";

export type ParseResult<Value> =
  { ok: true; value: Value } | { ok: false; code: ValidationCode; field: string | undefined };

/** Normalizes and validates untrusted `input`, drops unknown fields, and reports the first error. */
export function parseInput<Value>(schema: Schema<Value>, input: unknown): ParseResult<Value> {
  try {
    const value = schema.validateSync(input ?? {}, { stripUnknown: true, abortEarly: false });
    return { ok: true, value };
  } catch (error) {
    // yup throws a TypeError, not a ValidationError, for JSON such as {"name":{"toString":1}}.
    const firstError = error instanceof ValidationError ? (error.inner[0] ?? error) : undefined;
    return {
      ok: false,
      code: toValidationCode(firstError?.message ?? ""),
      field: firstError?.path || undefined,
    };
  }
}
