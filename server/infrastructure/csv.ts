import { stringify } from "csv-stringify/sync";

export type CsvRow = (string | number | null)[];

/** `escape_formulas` puts an apostrophe before text that a spreadsheet would evaluate. */
const OPTIONS = { record_delimiter: "windows", escape_formulas: true } as const;

/** Starts a file. Without the byte order mark, Excel does not read it as UTF-8. */
export function encodeCsvHeader(headings: string[]): string {
  return stringify([headings], { ...OPTIONS, bom: true });
}

export function encodeCsvRows(rows: CsvRow[]): string {
  return stringify(rows, OPTIONS);
}
