import { decisionSchema } from '../../../domain/changeRequests.js';
import { defineInteger, idSchema } from '../../../domain/validation.js';
import { decideChangeRequest } from './decideChangeRequest.js';
import { handleChangeRequestWrite } from './handleChangeRequestWrite.js';

export const changeRequestFunctions = {
  decideChangeRequest: {
    type: 'callable',
    schema: decisionSchema.shape({
      projectId: idSchema,
      changeRequestId: idSchema,
      revision: defineInteger(1, Number.MAX_SAFE_INTEGER),
    }),
    handler: decideChangeRequest,
  },
  handleChangeRequestWrite: {
    type: 'documentWritten',
    document: 'projects/{projectId}/changeRequests/{changeRequestId}',
    handler: handleChangeRequestWrite,
  },
};
