import { pickChangedFields, pickFields } from '../../../domain/collections.js';
import { createFieldError } from '../../../domain/errors.js';
import { projectSchema, resolveKeyPrefix } from '../../../domain/project.js';
import { getRecordCount } from '../../../domain/summary.js';
import { formatUserToken } from '../../../domain/text.js';
import { validateInput } from '../../../domain/validation.js';
import { authorizeMember } from '../common/access.js';
import { getProjectRef, getSummaryRef } from '../common/documents.js';
import { writeEvent } from '../common/events.js';

const FIELD_LABELS = {
  name: 'Name',
  description: 'Description',
  startDate: 'Start date',
  endDate: 'End date',
  budgetTotalMinor: 'Budget',
  currency: 'Currency',
  timezone: 'Time zone',
  keyPrefix: 'Item key',
};

async function assertCurrencyUnlocked(transaction, projectRef) {
  const summary = await transaction.get(getSummaryRef(projectRef));
  if (getRecordCount(summary.data(), 'spend') > 0) {
    throw createFieldError('currency', 'The currency can’t change once there is spend.');
  }
}

/** Validates the project as it would stand, and writes only the fields that change. */
export function updateProject({ database, clock }, { userId, input: { projectId, fields } }) {
  const projectRef = getProjectRef(database, projectId);

  return database.runTransaction(async (transaction) => {
    const { project } = await authorizeMember(transaction, {
      projectRef,
      userId,
      permission: 'project.write',
    });
    const storedFields = pickFields(project, Object.keys(projectSchema.fields));
    const validFields = validateInput(projectSchema, { ...storedFields, ...fields });
    const changedFields = pickChangedFields(project, {
      ...validFields,
      keyPrefix: resolveKeyPrefix(validFields),
    });
    const changedNames = Object.keys(changedFields);
    if (changedNames.length === 0) return;
    if (changedNames.includes('currency')) await assertCurrencyUnlocked(transaction, projectRef);

    transaction.update(projectRef, changedFields);
    writeEvent(transaction, projectRef, {
      kind: 'project.updated',
      targetType: 'project',
      targetId: projectId,
      summary: `${formatUserToken(userId)} changed the project’s settings`,
      detail: Object.values(pickFields(FIELD_LABELS, changedNames)).join(', '),
      actorId: userId,
      createdAt: clock.getCurrentTime(),
    });
  });
}
