const FILTER_OPERATORS = {
  '==': (value, operand) => value === operand,
  '!=': (value, operand) => value !== operand,
  '<': (value, operand) => value !== null && value < operand,
  '<=': (value, operand) => value !== null && value <= operand,
  '>': (value, operand) => value !== null && value > operand,
  '>=': (value, operand) => value !== null && value >= operand,
  in: (value, operand) => operand.includes(value),
  'array-contains': (value, operand) => Boolean(value?.includes(operand)),
};

/** Evaluates a descriptor's filters on the device, for documents that the server has not seen. */
export function matchesQuery({ documentId, filters = [] }, document) {
  if (documentId) return document.id === documentId;
  return filters.every(([fieldName, operator, operand]) =>
    FILTER_OPERATORS[operator](document[fieldName], operand),
  );
}

// A value that the server has yet to assign, such as an item number, will be the highest.
function compareValues(first, second) {
  if (first === second) return 0;
  if (first === undefined) return 1;
  if (second === undefined) return -1;
  return first < second ? -1 : 1;
}

export function sortDocuments({ order = [] }, documents) {
  return [...documents].sort((first, second) => {
    for (const [fieldName, direction] of order) {
      const isUnassigned = first[fieldName] === undefined && second[fieldName] === undefined;
      const comparedName = isUnassigned ? 'createdAt' : fieldName;
      const comparison = compareValues(first[comparedName], second[comparedName]);
      if (comparison !== 0) return direction === 'desc' ? -comparison : comparison;
    }
    return 0;
  });
}
