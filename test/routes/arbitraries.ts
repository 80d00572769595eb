import fc from "fast-check";

export const SEED = 20_260_302;

/** Values that parsers, PostgreSQL or date arithmetic are known to mishandle. */
const EDGE_VALUES = [
  ...["", " ", "\u0000", "a\u0000b", "\ud800", "%", "\\", "'", "x".repeat(3_000), "😀".repeat(70)],
  ...["__proto__", "constructor", "toString", "NaN", "Infinity", "1e999", "-0", "１２３"],
  ...["0000-01-01", "0000-01", "9999-12-31", "9999-12", "2026-02-30", "91, 181"],
  ...["0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "00000000-0000-0000-0000-000000000000"],
  ...[0, -1, 0.5, 2 ** 15, 2 ** 31, 2 ** 63, 1e308, 5e-324, true, null, [], [[]], {}],
  ...[{ toString: 1 }, JSON.parse('{"__proto__":{"a":1}}')],
];

export const malformedValue = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_VALUES), weight: 4 },
  { arbitrary: fc.jsonValue({ maxDepth: 2 }), weight: 1 },
  { arbitrary: fc.string({ unit: "binary" }), weight: 1 },
);

/** A URL cannot hold a lone surrogate. */
export const malformedText = malformedValue.map((value) =>
  typeof value === "string" ? value.toWellFormed() : JSON.stringify(value),
);

/** The text of a request body, which may not be JSON. */
export const malformedBody = fc.oneof(
  malformedValue.map((value) => JSON.stringify(value)),
  fc.json().map((json) => json.slice(0, -1)),
  fc.constant(`${"[".repeat(20_000)}${"]".repeat(20_000)}`),
);

/** An object with one or two of `fieldNames`, so that the other fields of a request stay valid. */
export function createMalformedFields(fieldNames: string[], value: fc.Arbitrary<unknown>) {
  const entry = fc.tuple(fc.constantFrom(...fieldNames), value);
  return fc.array(entry, { minLength: 1, maxLength: 2 }).map(Object.fromEntries);
}
