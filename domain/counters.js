/** Returns `base + factor × counters`, field by field, through nested maps. */
export function addCounters(base, counters, factor = 1) {
  const result = { ...base };
  for (const [name, value] of Object.entries(counters)) {
    const baseValue = Object.hasOwn(base, name) ? base[name] : undefined;
    result[name] =
      typeof value === 'number'
        ? (baseValue ?? 0) + factor * value
        : addCounters(baseValue ?? {}, value, factor);
  }
  return result;
}

function omitZeroCounters(counters) {
  const entries = Object.entries(counters)
    .map(([name, value]) => [name, typeof value === 'number' ? value : omitZeroCounters(value)])
    .filter(([, value]) =>
      typeof value === 'number' ? value !== 0 : Object.keys(value).length > 0,
    );
  return Object.fromEntries(entries);
}

function calculateDeltas(getCounters, { before, after }) {
  return omitZeroCounters(
    addCounters(after ? getCounters(after) : {}, before ? getCounters(before) : {}, -1),
  );
}

/** `change` is `{ before, after }`: the record on each side of a write, or null where it is absent. */
export function calculateSummaryDeltas(recordType, change) {
  return calculateDeltas(
    (record) => ({
      recordCounts: { [recordType.collectionName]: 1 },
      ...recordType.getSummaryCounters?.(record),
    }),
    change,
  );
}

/** Returns what `change` adds to the counters of `parentRecord`, such as a backlog item's sprint. */
export function calculateParentDeltas(recordType, change, { parentRecord, currentDate }) {
  const { idField, getCounters } = recordType.parent;
  return calculateDeltas(
    (record) =>
      record[idField] === parentRecord.id ? getCounters(record, { parentRecord, currentDate }) : {},
    change,
  );
}
