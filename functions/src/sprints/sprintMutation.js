import { sprintType } from '../../../domain/records/sprint.js';

export const sprintMutation = { recordType: sprintType };
