/** Turns a `{ value: label }` table into `[{ value, label }]`. */
export function createOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({
    value,
    label,
  }));
}
