import { projectSchema } from '../../../domain/project.js';
import { idSchema } from '../../../domain/validation.js';
import { createProject } from './createProject.js';

export const projectFunctions = {
  createProject: {
    type: 'callable',
    schema: projectSchema.shape({ projectId: idSchema }),
    handler: createProject,
  },
};
