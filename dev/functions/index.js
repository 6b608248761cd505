import { createFunctions } from '../../functions/src/createFunctions.js';
import { EMULATOR_REGION } from '../emulatorConfig.js';
import { createDevDependencies } from '../server/dependencies.js';

export const api = createFunctions(createDevDependencies(), { region: EMULATOR_REGION });
