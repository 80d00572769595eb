import type { Columns } from "./columns";

/** Selects `columns` under their field names, so that `to_json` of a row is the record. */
export function buildSelectList(columns: Columns): string {
  return Object.keys(columns)
    .map((field) => `${toColumnName(field)} as "${field}"`)
    .join(", ");
}

/** Inserts the JSON array of records in `$1`, so one prepared statement serves any row count. */
export function buildInsertSql(table: string, columns: Columns): string {
  const columnNames = Object.keys(columns).map(toColumnName);
  const definitions = Object.entries(columns).map(([field, type]) => `"${field}" ${type}`);
  return `insert into ${table} (${columnNames.join(", ")})
    select * from json_to_recordset($1) as record (${definitions.join(", ")})`;
}

export function buildUpsertSql(table: string, columns: Columns, keyColumn: string): string {
  const assignments = Object.keys(columns)
    .map(toColumnName)
    .filter((name) => name !== keyColumn)
    .map((name) => `${name} = excluded.${name}`);
  return `${buildInsertSql(table, columns)}
    on conflict (${keyColumn}) do update set ${assignments.join(", ")}`;
}

function toColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
