import { getCalendarDate } from '../../../domain/calendar.js';
import { calculateSummaryDeltas } from '../../../domain/counters.js';
import { AppError } from '../../../domain/errors.js';
import { assertWithinLimit } from '../../../domain/limits.js';
import { deriveWrittenFields } from '../../../domain/mutations.js';
import { spendType } from '../../../domain/records/spend.js';
import { getRecordCount } from '../../../domain/summary.js';
import { convertToIncrements, getSummaryRef, requireRecord } from '../common/documents.js';

const SPEND_CATEGORY = 'Change requests';

/** Adds a request's cost to `batch` as one-time spend, and returns the entry's id. */
export async function writeOneTimeSpend(
  batch,
  { projectRef, project, changeRequest: { costMinor, title }, userId, time },
) {
  if (!(costMinor > 0)) {
    throw new AppError(
      'invalid-argument',
      `recordsSpend requires a positive costMinor, received ${costMinor}`,
    );
  }
  const summaryRef = getSummaryRef(projectRef);
  const summary = requireRecord(await summaryRef.get());
  assertWithinLimit('spend', getRecordCount(summary, 'spend') + 1);

  const fields = spendType.schema.cast({
    date: getCalendarDate(time, project.timezone),
    amountMinor: costMinor,
    category: SPEND_CATEGORY,
    note: title,
    isOneTime: true,
  });
  const spend = deriveWrittenFields(spendType, { before: null, fields, userId, time });
  const summaryDeltas = calculateSummaryDeltas(spendType, { before: null, after: spend });
  const spendRef = projectRef.collection(spendType.collectionName).doc();
  batch.create(spendRef, { ...spend, projectId: project.id, version: 1 });
  batch.set(summaryRef, convertToIncrements(summaryDeltas), { merge: true });
  return spendRef.id;
}
