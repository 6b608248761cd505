import { object } from 'yup';
import { projectSchema } from '../../../domain/project.js';
import { idSchema } from '../../../domain/validation.js';
import { createProject } from './createProject.js';
import { deleteProject } from './deleteProject.js';
import { purgeProject } from './purgeProject.js';
import { updateProject } from './updateProject.js';

export const projectFunctions = {
  createProject: {
    type: 'callable',
    schema: projectSchema.shape({ projectId: idSchema }),
    handler: createProject,
  },
  updateProject: {
    type: 'callable',
    schema: object({ projectId: idSchema, fields: object().default({}) }),
    handler: updateProject,
  },
  deleteProject: {
    type: 'callable',
    schema: object({ projectId: idSchema }),
    handler: deleteProject,
  },
  purgeProject: {
    type: 'documentCreated',
    document: 'deletedProjects/{projectId}',
    handler: purgeProject,
    options: { timeoutSeconds: 540, memory: '512MiB' },
  },
};
