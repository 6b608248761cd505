import { bugType } from '../../../domain/records/bug.js';

export const bugMutation = { recordType: bugType };
