import { object, string } from 'yup';
import { truncateText } from '../text.js';
import { defineOptionalText, defineRequiredText } from '../validation.js';

const DOC_TYPES = ['spec', 'runbook', 'note'];

const MAX_TITLE_LENGTH = 200;
const COPY_SUFFIX = ' (copy)';

export function formatCopyTitle(title) {
  return truncateText(title.trim(), MAX_TITLE_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
}

export const docType = {
  collectionName: 'docs',
  permission: 'doc.write',
  schema: object({
    title: defineRequiredText(MAX_TITLE_LENGTH, 'Enter a title.'),
    type: string().oneOf(DOC_TYPES).default('note'),
    body: defineOptionalText(200_000),
  }),
  revisionedFields: ['body'],
  getSummaryCounters: (doc) => ({ docCounts: { [doc.type]: 1 } }),
};
