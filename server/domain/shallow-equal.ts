/** Compares two records of one type field by field, with `===`. */
export function isShallowEqual<Value extends object>(left: Value, right: Value): boolean {
  for (const key in left) {
    if (left[key] !== right[key]) return false;
  }
  return true;
}
