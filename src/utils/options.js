/** Converts a table such as `{ low: { label } }` to the `options` of a picker. */
export function listOptions(detailsByValue) {
  return Object.entries(detailsByValue).map(([value, details]) => ({ ...details, value }));
}
