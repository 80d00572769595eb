import { type NumberSchema, number, type StringSchema, string } from "yup";
import { CODE_LENGTHS, LIMITS, RANGES } from "../limits";
import { countCodePoints, normalizeCode, normalizeEmail, normalizeText } from "../normalize";
import type { ValidationCode } from "./validation-messages";

type RangeName = keyof typeof RANGES & ValidationCode;

/** PostgreSQL cannot store NUL or a lone surrogate, and no control character belongs in a name. */
const CONTROL_OR_LONE_SURROGATE = /[\p{Cc}\p{Cs}]/u;

function createNormalizedString(
  code: ValidationCode,
  normalize: (text: string) => string | null | undefined,
): StringSchema {
  return string()
    .typeError(code)
    .transform((value: unknown) => (typeof value === "string" ? normalize(value) : value));
}

function createBoundedText(
  rangeName: RangeName,
  normalize: (text: string) => string | null,
): StringSchema {
  const { min, max } = RANGES[rangeName];
  return createNormalizedString(rangeName, normalize)
    .meta({ jsonSchema: { minLength: min, maxLength: max } })
    .test("length", rangeName, (text) => {
      if (typeof text !== "string") return true;
      const length = countCodePoints(text);
      return length >= min && length <= max;
    })
    .test(
      "characters",
      "unsupportedCharacter",
      (text) => !CONTROL_OR_LONE_SURROGATE.test(text ?? ""),
    );
}

export function createRequiredText(rangeName: RangeName): StringSchema<string> {
  return createBoundedText(rangeName, normalizeText).defined(rangeName).nonNullable(rangeName);
}

/** Blank text becomes null, which clears the stored value. */
export function createOptionalText(rangeName: RangeName): StringSchema<string | null | undefined> {
  return createBoundedText(rangeName, (text) => normalizeText(text) || null).nullable();
}

export function createInteger(rangeName: RangeName): NumberSchema {
  const { min, max } = RANGES[rangeName];
  return number().typeError(rangeName).integer(rangeName).min(min, rangeName).max(max, rangeName);
}

function createCode(name: keyof typeof CODE_LENGTHS, alphabet: string): StringSchema<string> {
  return createNormalizedString(name, normalizeCode)
    .defined(name)
    .matches(new RegExp(`^[${alphabet}]{${CODE_LENGTHS[name]}}$`), name);
}

export const serialField = createCode("serial", "A-Z0-9");
export const pairingCodeField = createCode("pairingCode", "0-9");
export const mailedCodeField = createCode("mailedCode", "0-9");
export const inviteCodeField = createCode("inviteCode", "A-Z0-9");

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const idField = string().lowercase().matches(UUID_PATTERN);

export const emailField = createNormalizedString("email", normalizeEmail)
  .required("email")
  .max(LIMITS.emailLength, "email")
  .email("email")
  .matches(/^[^@]+@[^@.]+\./, "email");

export const passwordField = string()
  .strict()
  .meta({ jsonSchema: { maxLength: RANGES.passwordLength.max } })
  .required("passwordRequired")
  .test(
    "maximum",
    "passwordTooLong",
    (password) => countCodePoints(password ?? "") <= RANGES.passwordLength.max,
  );

export const newPasswordField = passwordField
  .meta({
    jsonSchema: { minLength: RANGES.passwordLength.min, maxLength: RANGES.passwordLength.max },
  })
  .required("passwordTooShort")
  .test(
    "minimum",
    "passwordTooShort",
    (password) => countCodePoints(password ?? "") >= RANGES.passwordLength.min,
  );

export const localDateField = createNormalizedString("date", normalizeDate).test(
  "date",
  "date",
  (date) => date === undefined || isCalendarDate(date),
);

export const localMonthField = createNormalizedString("month", normalizeDate).test(
  "month",
  "month",
  (month) => month === undefined || isCalendarDate(`${month}-01`),
);

/** Accepts `2025/3/2` and full-width digits; only year-first dates are unambiguous. */
function normalizeDate(text: string): string | undefined {
  const trimmed = text.normalize("NFKC").trim();
  if (trimmed === "") return undefined;
  return trimmed
    .split(/[-/.]/)
    .map((part) => part.padStart(2, "0"))
    .join("-");
}

function isCalendarDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const date = new Date(`${text}T00:00:00Z`);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(text);
}
