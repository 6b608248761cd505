import { mutationSchema } from '../../../domain/mutations.js';
import { applyMutation } from './applyMutation.js';

export const mutationFunctions = {
  applyMutation: {
    type: 'callable',
    schema: mutationSchema,
    handler: applyMutation,
    isLatencySensitive: true,
  },
};
