import { AppError } from '../../../domain/errors.js';
import { resolveKeyPrefix } from '../../../domain/project.js';
import { createEmptySummary } from '../../../domain/summary.js';
import { authorizeUser } from '../common/access.js';
import { getProjectRef, getSummaryRef } from '../common/documents.js';
import { reserveMembership } from '../members/membershipLimits.js';
import { fetchProfile, writeMembership } from '../members/memberships.js';
import { writeDefaultConversations } from '../messages/defaultConversations.js';
import { getProjectDeletionMarkerRef } from './deleteProject.js';

/** The client chooses `projectId`, so a repeat after a lost reply creates no second project. */
export async function createProject({ database, clock }, { userId, input }) {
  const { projectId, ...fields } = input;
  const projectRef = getProjectRef(database, projectId);
  await authorizeUser(database, userId);

  return database.runTransaction(async (transaction) => {
    const [existingProject, deletionMarker] = await transaction.getAll(
      projectRef,
      getProjectDeletionMarkerRef(projectRef),
    );
    if (existingProject.get('createdBy') === userId) return { projectId };
    // Reusing the id of a deleted project would expose its records that are not yet purged.
    if (existingProject.exists || deletionMarker.exists) {
      throw new AppError('already-exists', `projectId ${projectId} is in use`);
    }
    const profile = await fetchProfile(transaction, database, userId);
    const createdAt = clock.getCurrentTime();
    await reserveMembership(transaction, projectRef, { userId, time: createdAt });

    transaction.create(projectRef, {
      ...fields,
      keyPrefix: resolveKeyPrefix(fields),
      createdBy: userId,
      createdAt,
    });
    transaction.create(getSummaryRef(projectRef), createEmptySummary());
    writeMembership(transaction, projectRef, { profile, role: 'manager', joinedAt: createdAt });
    writeDefaultConversations(transaction, projectRef, { createdBy: userId, createdAt });
    return { projectId };
  });
}
