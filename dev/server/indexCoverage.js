import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];

function describeIndexField(fieldPath, mode) {
  if (mode === 'array-contains') return { fieldPath, arrayConfig: 'CONTAINS' };
  return { fieldPath, order: mode === 'desc' ? 'DESCENDING' : 'ASCENDING' };
}

/** Equality fields come first, then the sort order, which a range filter implies if there is none. */
function describeRequiredIndex({ collectionPath, isCollectionGroup, filters = [], order = [] }) {
  const equalityFilters = filters.filter(([, operator]) => EQUALITY_OPERATORS.includes(operator));
  const rangeFilter = filters.find((filter) => !equalityFilters.includes(filter));
  const sortFields = order.length === 0 && rangeFilter ? [[rangeFilter[0], 'asc']] : order;
  const fields = [...equalityFilters, ...sortFields].map(([fieldPath, mode]) =>
    describeIndexField(fieldPath, mode),
  );
  return {
    isComposite: sortFields.length > 0 && fields.length > 1,
    index: {
      collectionGroup: collectionPath.split('/').at(-1),
      queryScope: isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION',
      fields,
    },
  };
}

function hasSingleFieldIndex(
  fieldOverrides,
  { collectionGroup, queryScope },
  { fieldPath, ...mode },
) {
  const findOverride = (path) =>
    fieldOverrides.find(
      (override) => override.collectionGroup === collectionGroup && override.fieldPath === path,
    );
  const override = findOverride(fieldPath) ?? findOverride('*');
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some((index) => isDeepStrictEqual(index, { ...mode, queryScope }));
}

/**
 * Returns `findMissingIndex(descriptor)`, which gives the index that a query needs and `indexesFile`
 * lacks, or null. The emulator runs any query, where a real project would refuse it.
 */
export function loadIndexCoverage(indexesFile) {
  const { indexes, fieldOverrides } = JSON.parse(readFileSync(indexesFile, 'utf8'));

  return function findMissingIndex(descriptor) {
    const { isComposite, index } = describeRequiredIndex(descriptor);
    const isCovered = isComposite
      ? indexes.some((declaredIndex) => isDeepStrictEqual(declaredIndex, index))
      : index.fields.every((field) => hasSingleFieldIndex(fieldOverrides, index, field));
    return isCovered ? null : index;
  };
}
