/** Returns undefined if the record type has no parent, or `parentId` is null. */
export function getParentRef({ parent }, projectRef, parentId) {
  return parent && parentId
    ? projectRef.collection(parent.collectionName).doc(parentId)
    : undefined;
}

/** Returns the parents of the records on both sides of `changes`. `prefetchedParent` is not read again. */
export async function fetchParentSnapshots(recordType, projectRef, changes, prefetchedParent) {
  if (!recordType.parent) return [];
  const { idField } = recordType.parent;
  const parentIds = changes
    .flatMap(({ before, after }) => [before?.[idField], after?.[idField]])
    .filter(Boolean);
  return Promise.all(
    [...new Set(parentIds)].map((id) =>
      id === prefetchedParent?.id
        ? prefetchedParent
        : getParentRef(recordType, projectRef, id).get(),
    ),
  );
}
