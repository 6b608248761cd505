const BATCH_SIZE = 500;

/** Deletes every document that `query` matches, one batch at a time. */
export async function deleteQueryResults(query) {
  const { docs: documents } = await query.select().get();
  for (let offset = 0; offset < documents.length; offset += BATCH_SIZE) {
    const batch = query.firestore.batch();
    documents.slice(offset, offset + BATCH_SIZE).forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}
