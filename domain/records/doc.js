import { object } from 'yup';

export const docType = { collectionName: 'docs', permission: 'doc.write', schema: object({}) };
