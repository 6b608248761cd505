/** Returns the references of a project's invites, or only of those that `creatorId` created. */
export async function fetchInviteRefs(transaction, projectRef, creatorId) {
  const query = projectRef.firestore.collection('invites').where('projectId', '==', projectRef.id);
  const invites = await transaction.get(
    creatorId ? query.where('createdBy', '==', creatorId) : query,
  );
  return invites.docs.map(({ ref }) => ref);
}
