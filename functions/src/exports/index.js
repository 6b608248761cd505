import { exportPageSchema } from '../../../domain/exports.js';
import { fetchExportPage } from './fetchExportPage.js';

export const exportFunctions = {
  fetchExportPage: { type: 'callable', schema: exportPageSchema, handler: fetchExportPage },
};
