import { docType } from '../../../domain/records/doc.js';

export const docMutation = { recordType: docType };
