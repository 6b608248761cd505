import { assertAuthorPermission } from '../../../domain/authorship.js';
import { designItemType } from '../../../domain/records/designItem.js';
import { formatUserToken } from '../../../domain/text.js';
import { writeImageChange } from '../images/recordImages.js';

async function prepareWrite(context) {
  assertAuthorPermission(designItemType, context);
  await writeImageChange(context, 'imageId');
}

function describeEvent({ before, after, userId }) {
  if (!after) return null;
  const actor = formatUserToken(userId);
  const target = { targetType: 'designItem', detail: after.title };

  if (!before) return { ...target, kind: 'designItem.created', summary: `${actor} added a design` };
  if (before.imageId !== after.imageId || before.specText !== after.specText) {
    return { ...target, kind: 'designItem.updated', summary: `${actor} updated a design` };
  }
  return null;
}

export const designItemMutation = { recordType: designItemType, prepareWrite, describeEvent };
