import { object } from 'yup';
import { sprintCloseSchema } from '../../../domain/records/sprint.js';
import { idSchema } from '../../../domain/validation.js';
import { closeSprint } from './closeSprint.js';
import { startSprint } from './startSprint.js';

const sprintReferenceSchema = object({ projectId: idSchema, sprintId: idSchema });

export const sprintFunctions = {
  startSprint: { type: 'callable', schema: sprintReferenceSchema, handler: startSprint },
  closeSprint: {
    type: 'callable',
    schema: sprintReferenceSchema.concat(sprintCloseSchema),
    handler: closeSprint,
  },
};
