import { reportNoteType } from '../../../domain/records/reportNote.js';

export const reportNoteMutation = { recordType: reportNoteType };
