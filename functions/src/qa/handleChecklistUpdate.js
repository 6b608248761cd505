import { formatUserToken } from '../../../domain/text.js';
import { getProjectRef, readRecord } from '../common/documents.js';
import { writeEvent } from '../common/events.js';

/**
 * Writes the event of a checklist whose last item was checked. Concurrent checks increment the
 * counter, so only the committed result shows which one was the last.
 */
export async function handleChecklistUpdate({ database }, { params, data }) {
  const [before, checklist] = [data.before, data.after].map(readRecord);
  const { checkedCount, itemCount, updatedBy, updatedAt } = checklist;
  if (checkedCount <= before.checkedCount || checkedCount < itemCount) return;

  const projectRef = getProjectRef(database, params.projectId);
  await database.runTransaction(async (transaction) => {
    if (!(await transaction.get(projectRef)).exists) return;
    writeEvent(transaction, projectRef, {
      id: `checklist-${checklist.id}-${updatedAt.toMillis()}`,
      kind: 'checklist.completed',
      targetType: 'checklist',
      targetId: checklist.id,
      summary: `${formatUserToken(updatedBy)} completed a checklist`,
      detail: checklist.title,
      actorId: updatedBy,
      createdAt: updatedAt,
    });
  });
}
