import { createFunctions } from '../../functions/src/createFunctions.js';
import { EMULATOR_REGION } from '../emulatorConfig.js';
import { createDevDependencies } from '../server/dependencies.js';
import { enforceIndexes } from '../server/enforceIndexes.js';

enforceIndexes(new URL('../../firestore.indexes.json', import.meta.url));

export const api = createFunctions(createDevDependencies(), { region: EMULATOR_REGION });
