/** An ISO 8601 instant in UTC, such as `2025-03-02T01:14:09.000Z`. */
export type IsoDateTime = string;

/** A `YYYY-MM-DD` calendar day in the home's time zone. */
export type LocalDate = string;

/** A `YYYY-MM` calendar month in the home's time zone. */
export type LocalMonth = string;
