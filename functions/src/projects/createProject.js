import { AppError } from '../../../domain/errors.js';
import { resolveKeyPrefix } from '../../../domain/project.js';
import { createEmptySummary } from '../../../domain/summary.js';
import { authorizeUser } from '../common/access.js';
import { getProjectRef, getSummaryRef } from '../common/documents.js';
import { assertUserProjectLimit, writeMembership } from '../members/memberships.js';
import { writeDefaultConversations } from '../messages/defaultConversations.js';

/** The client chooses `projectId`, so a repeat after a lost reply creates no second project. */
export async function createProject({ database, clock }, { userId, input }) {
  const { projectId, ...fields } = input;
  const projectRef = getProjectRef(database, projectId);
  const [profile, existingProject] = await Promise.all([
    authorizeUser(database, userId),
    projectRef.get(),
  ]);
  if (existingProject.get('createdBy') === userId) return { projectId };
  if (existingProject.exists)
    throw new AppError('already-exists', `project ${projectId} already exists`);
  await assertUserProjectLimit(database, userId);

  const createdAt = clock.getCurrentTime();
  const batch = database.batch();
  batch.create(projectRef, {
    ...fields,
    keyPrefix: resolveKeyPrefix(fields),
    createdBy: userId,
    createdAt,
  });
  batch.create(getSummaryRef(projectRef), createEmptySummary());
  writeMembership(batch, projectRef, { profile, role: 'manager', joinedAt: createdAt });
  writeDefaultConversations(batch, projectRef, { createdBy: userId, createdAt });
  await batch.commit();
  return { projectId };
}
