import { BUG_STATUS_DETAILS } from './bugs.js';
import { DOC_TYPE_DETAILS } from './docs.js';

/** The collections of "Recently updated". Each maps a record to `{ label, icon, tone, route }`. */
export const RECENT_RECORD_SOURCES = {
  docs: ({ id, type }) => ({ ...DOC_TYPE_DETAILS[type], route: ['Doc', { docId: id }] }),
  checklists: ({ id, checkedCount, itemCount }) => ({
    label: itemCount > 0 ? `${checkedCount} of ${itemCount} checked` : 'Checklist',
    icon: 'checkbox-outline',
    tone: 'warning',
    route: ['Checklist', { checklistId: id }],
  }),
  designItems: ({ id }) => ({
    label: 'Design',
    icon: 'image-outline',
    tone: 'accent',
    route: ['Design', { designItemId: id }],
  }),
  bugs: ({ id, status }) => ({
    label: `${BUG_STATUS_DETAILS[status].label} bug`,
    icon: 'bug-outline',
    tone: 'warning',
    route: ['Bug', { bugId: id }],
  }),
};
