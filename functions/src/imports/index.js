import { importBatchSchema, importLimitCheckSchema } from '../../../domain/imports.js';
import { checkImportLimit } from './checkImportLimit.js';
import { importRecords } from './importRecords.js';

export const importFunctions = {
  checkImportLimit: { type: 'callable', schema: importLimitCheckSchema, handler: checkImportLimit },
  importRecords: { type: 'callable', schema: importBatchSchema, handler: importRecords },
};
