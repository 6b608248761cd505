import { FieldPath } from 'firebase-admin/firestore';
import { EXPORT_ORDER_FIELDS, EXPORT_PAGE_SIZE } from '../../../domain/exports.js';
import { authorizeMember } from '../common/access.js';
import { getProjectRef, readRecord } from '../common/documents.js';
import { getMutationDefinition } from '../mutations/definitions.js';

/** Returns the records that follow `afterId`. Id order keeps an edit from moving one between pages. */
export async function fetchExportPage({ database }, { userId, input }) {
  const { projectId, collectionName, afterId } = input;
  const projectRef = getProjectRef(database, projectId);
  await authorizeMember(database, { projectRef, userId, permission: 'project.read' });

  const { schema } = getMutationDefinition(collectionName).recordType;
  const fieldNames = new Set([...Object.keys(schema.fields), EXPORT_ORDER_FIELDS[collectionName]]);
  const query = projectRef
    .collection(collectionName)
    .select(...fieldNames)
    .orderBy(FieldPath.documentId())
    .limit(EXPORT_PAGE_SIZE);
  const { docs } = await (afterId ? query.startAfter(afterId) : query).get();
  return { records: docs.map(readRecord) };
}
