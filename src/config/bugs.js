export const BUG_SEVERITY_DETAILS = {
  minor: { label: 'Minor', icon: 'arrow-down', tone: 'neutral' },
  major: { label: 'Major', icon: 'arrow-up', tone: 'warning' },
  critical: { label: 'Critical', icon: 'flame', tone: 'danger' },
};

/** `actionLabel` names the button that sets the status, and `changeLabel` reports that it was set. */
export const BUG_STATUS_DETAILS = {
  open: {
    label: 'Open',
    icon: 'radio-button-on',
    tone: 'primary',
    actionLabel: 'Reopen',
    actionIcon: 'refresh-outline',
    changeLabel: 'Reopened',
  },
  fixed: {
    label: 'Fixed',
    icon: 'checkmark-circle',
    tone: 'success',
    actionLabel: 'Mark fixed',
    actionIcon: 'checkmark',
    changeLabel: 'Marked fixed',
  },
  closed: {
    label: 'Closed',
    icon: 'archive',
    tone: 'neutral',
    actionLabel: 'Close bug',
    actionIcon: 'archive-outline',
    changeLabel: 'Closed',
  },
};
