import { assertAuthorPermission } from '../../../domain/authorship.js';
import { bugType } from '../../../domain/records/bug.js';
import { formatUserToken } from '../../../domain/text.js';
import { writeImageChange } from '../images/recordImages.js';

const VERBS_BY_STATUS = { open: 'reopened', fixed: 'fixed', closed: 'closed' };

async function prepareWrite(context) {
  assertAuthorPermission(bugType, context);
  await writeImageChange(context, 'photoId');
}

function describeEvent({ before, after, userId }) {
  if (!after || before?.status === after.status) return null;
  const verb = before ? VERBS_BY_STATUS[after.status] : 'reported';
  return {
    kind: `bug.${verb}`,
    targetType: 'bug',
    summary: `${formatUserToken(userId)} ${verb} a ${after.severity} bug`,
    detail: after.title,
  };
}

export const bugMutation = { recordType: bugType, prepareWrite, describeEvent };
