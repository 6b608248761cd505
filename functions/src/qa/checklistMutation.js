import { checklistType } from '../../../domain/records/checklist.js';
import { formatUserToken } from '../../../domain/text.js';
import { convertToIncrements, getSummaryRef } from '../common/documents.js';

// A concurrently added item changes the checklist's counters, which fails this batch's precondition.
async function deleteItems({ batch, projectRef, before: checklist }) {
  const { docs } = await projectRef
    .collection('checklistItems')
    .where('checklistId', '==', checklist.id)
    .select()
    .get();
  if (docs.length === 0) return;

  docs.forEach(({ ref }) => batch.delete(ref));
  const deltas = { recordCounts: { checklistItems: -docs.length } };
  batch.set(getSummaryRef(projectRef), convertToIncrements(deltas), { merge: true });
}

async function prepareWrite(context) {
  if (!context.after) await deleteItems(context);
}

function describeEvent({ before, after, userId }) {
  if (before) return null;
  return {
    kind: 'checklist.created',
    targetType: 'checklist',
    summary: `${formatUserToken(userId)} added a checklist`,
    detail: after.title,
  };
}

export const checklistMutation = { recordType: checklistType, prepareWrite, describeEvent };
