import { handleChecklistUpdate } from './handleChecklistUpdate.js';

export const qaFunctions = {
  handleChecklistUpdate: {
    type: 'documentUpdated',
    document: 'projects/{projectId}/checklists/{checklistId}',
    handler: handleChecklistUpdate,
  },
};
