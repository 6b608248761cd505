import { object } from 'yup';

export const bugType = { collectionName: 'bugs', permission: 'bug.write', schema: object({}) };
