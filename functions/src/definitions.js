import { accountFunctions } from './account/index.js';
import { buildFunctions } from './builds/index.js';
import { changeRequestFunctions } from './changeRequests/index.js';
import { exportFunctions } from './exports/index.js';
import { importFunctions } from './imports/index.js';
import { inboxFunctions } from './inbox/index.js';
import { memberFunctions } from './members/index.js';
import { messageFunctions } from './messages/index.js';
import { mutationFunctions } from './mutations/index.js';
import { projectFunctions } from './projects/index.js';
import { pushFunctions } from './push/index.js';
import { qaFunctions } from './qa/index.js';
import { sprintFunctions } from './sprints/index.js';

export const FUNCTION_DEFINITIONS = {
  ...accountFunctions,
  ...buildFunctions,
  ...changeRequestFunctions,
  ...exportFunctions,
  ...importFunctions,
  ...inboxFunctions,
  ...memberFunctions,
  ...messageFunctions,
  ...mutationFunctions,
  ...projectFunctions,
  ...pushFunctions,
  ...qaFunctions,
  ...sprintFunctions,
};
