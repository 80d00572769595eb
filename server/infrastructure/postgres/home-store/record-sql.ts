import type { Columns } from "./columns";

/** The changed values of a row, by column name. */
export type Patch = Record<string, unknown>;

const columnNames = new Map<string, string>();

/** Selects `columns` under their field names, so that `to_json` of a row is the record. */
export function buildSelectList(columns: Columns): string {
  return Object.keys(columns)
    .map((field) => `${getColumnName(field)} as "${field}"`)
    .join(", ");
}

/** Reads the JSON array in `$1` as rows named `input`, so one statement serves any row count. */
export function buildInputSql(columns: Record<string, string>): string {
  const definitions = Object.entries(columns).map(([field, type]) => `"${field}" ${type}`);
  return `json_to_recordset($1) as input (${definitions.join(", ")})`;
}

/** Inserts the records in `$1` that meet `condition`. */
export function buildInsertSql(table: string, columns: Columns, condition: string): string {
  return `insert into ${table} (${buildColumnList(columns)})
    select * from ${buildInputSql(columns)} where ${condition}`;
}

/** Applies each `patch` in `$1` to the row that `condition` joins it to. */
export function buildUpdateSql(table: string, columns: Columns, condition: string): string {
  const columnList = buildColumnList(columns);
  return `update ${table}
    set (${columnList}) = (select ${columnList} from json_populate_record(${table}, patch))
    from ${buildInputSql({ homeId: "uuid", id: "uuid", patch: "json" })} where ${condition}`;
}

export function createPatch<Row extends object>(previous: Row, next: Row): Patch {
  const patch: Patch = {};
  for (const field in next) {
    if (next[field] !== previous[field]) patch[getColumnName(field)] = next[field];
  }
  return patch;
}

function buildColumnList(columns: Columns): string {
  return Object.keys(columns).map(getColumnName).join(", ");
}

function getColumnName(field: string): string {
  let name = columnNames.get(field);
  if (name === undefined) {
    name = field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
    columnNames.set(field, name);
  }
  return name;
}
