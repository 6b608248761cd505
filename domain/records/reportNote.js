import { object } from 'yup';

export const reportNoteType = {
  collectionName: 'reportNotes',
  permission: 'reportNote.write',
  schema: object({}),
};
