export function sumNumbers(numbers) {
  return numbers.reduce((total, value) => total + value, 0);
}

export function pickFields(source, fieldNames) {
  return Object.fromEntries(Object.entries(source).filter(([name]) => fieldNames.includes(name)));
}

/** Returns the entries of `fields` whose JSON value differs from the one in `record`. */
export function pickChangedFields(record, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name]),
    ),
  );
}
