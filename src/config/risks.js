export const RISK_SEVERITY_DETAILS = {
  low: { label: 'Low', tone: 'neutral' },
  medium: { label: 'Medium', tone: 'warning' },
  high: { label: 'High', tone: 'danger' },
};

export const RISK_EFFECT_TEXT =
  'An open medium risk puts the project at risk, and a high one takes it off track.';
