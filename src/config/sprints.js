export const SPRINT_STATUS_DETAILS = {
  active: { label: 'Under way', icon: 'trending-down', tone: 'primary' },
  planned: { label: 'Planned', icon: 'calendar-outline', tone: 'accent' },
  closed: { label: 'Closed', icon: 'checkmark', tone: 'success' },
};
