export const DOC_ICON = 'document-text-outline';

export const DOC_TYPE_DETAILS = {
  spec: { label: 'Spec', pluralLabel: 'Specs', icon: 'reader-outline', tone: 'primary' },
  runbook: { label: 'Runbook', pluralLabel: 'Runbooks', icon: DOC_ICON, tone: 'success' },
  note: { label: 'Note', pluralLabel: 'Notes', icon: 'bulb-outline', tone: 'warning' },
};
