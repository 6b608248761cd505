import { boolean, object, string } from 'yup';
import { defineRequiredText } from '../validation.js';

const RISK_SEVERITIES = ['low', 'medium', 'high'];

export const riskType = {
  collectionName: 'risks',
  permission: 'risk.write',
  schema: object({
    title: defineRequiredText(200, 'Describe the risk.'),
    severity: string().oneOf(RISK_SEVERITIES).default('medium'),
    open: boolean().default(true),
  }),
  deriveFields: ({ after }) => ({ severityRank: RISK_SEVERITIES.indexOf(after.severity) }),
  getSummaryCounters: (risk) => ({ openRiskCounts: { [risk.severity]: risk.open ? 1 : 0 } }),
};
