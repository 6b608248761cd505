import { getProjectRef } from '../common/documents.js';
import { deleteProjectConversations } from '../messages/conversationCleanup.js';
import { getProjectDeletionMarkerRef } from './deleteProject.js';

/** Deletes what a deleted project held. After an interruption, the retry deletes what remains. */
export async function purgeProject({ database }, { params: { projectId } }) {
  const projectRef = getProjectRef(database, projectId);
  const markerRef = getProjectDeletionMarkerRef(projectRef);
  // Without the marker the id is free again, and can belong to a new project.
  if (!(await markerRef.get()).exists) return;

  await database.recursiveDelete(projectRef);
  await deleteProjectConversations(database, projectId);
  await markerRef.delete();
}
