import { object } from 'yup';
import { defineRequiredText, idSchema } from '../validation.js';

export const reportNoteType = {
  collectionName: 'reportNotes',
  permission: 'reportNote.write',
  schema: object({
    // `week`, or a sprint's id.
    periodId: idSchema,
    // The length that the one-page PDF has room for.
    text: defineRequiredText(600, 'Write a note.'),
  }),
};
