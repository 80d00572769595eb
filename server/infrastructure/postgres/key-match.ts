/**
 * Joins `keyColumn` to `value` in a form that only an index lookup can serve. Given `=`, a plan made
 * while the table was small scans its whole index, and is kept while the table grows.
 */
export function buildKeyMatch(keyColumn: string, value: string): string {
  return `${keyColumn} = any(array[${value}])`;
}
