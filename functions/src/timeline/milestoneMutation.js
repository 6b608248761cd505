import { milestoneType } from '../../../domain/records/milestone.js';

export const milestoneMutation = { recordType: milestoneType };
