import { object } from 'yup';
import { defineRequiredText, idSchema } from '../validation.js';

// The length that the one-page PDF has room for.
export const MAX_NOTE_LENGTH = 500;

export const reportNoteType = {
  collectionName: 'reportNotes',
  permission: 'reportNote.write',
  schema: object({
    // `week`, or a sprint's id.
    periodId: idSchema,
    text: defineRequiredText(MAX_NOTE_LENGTH, 'Write a note.'),
  }),
};
