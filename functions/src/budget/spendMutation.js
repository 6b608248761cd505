import { spendType } from '../../../domain/records/spend.js';

export const spendMutation = { recordType: spendType };
