import { createFieldError } from '../../../domain/errors.js';
import { authorizeMember } from '../common/access.js';
import { getProjectRef, getSummaryRef, requireRecord } from '../common/documents.js';
import { retryOnConflict } from '../common/retryOnConflict.js';
import { hasPrivateHost } from './addressGuard.js';
import {
  fetchHealthRun,
  getHealthFields,
  getPipelineRef,
  getSecretsRef,
  writePipelineUpdate,
} from './pipelineState.js';
import { createSourceToken } from './sourceTokens.js';

async function authorizePipelineWrite(database, { userId, input }) {
  const projectRef = getProjectRef(database, input.projectId);
  const { extraSnapshots } = await authorizeMember(database, {
    projectRef,
    userId,
    permission: 'pipeline.write',
    extraRefs: [getPipelineRef(projectRef, input.pipelineId)],
  });
  const [pipelineSnapshot] = extraSnapshots;
  return { projectRef, pipelineSnapshot, pipeline: requireRecord(pipelineSnapshot) };
}

function assertPublicRetryUrl(retryUrl) {
  if (!URL.canParse(retryUrl) || hasPrivateHost(new URL(retryUrl))) {
    throw createFieldError('retryUrl', 'Enter an address that can be reached from the internet.');
  }
}

async function commitSettings({ database, secretCipher }, call) {
  const { name, defaultBranch, workflowName, retryUrl, retryAuthorization, isDefault } = call.input;
  const { projectRef, pipelineSnapshot, pipeline } = await authorizePipelineWrite(database, call);
  if (retryUrl) assertPublicRetryUrl(retryUrl);

  const healthRun = await fetchHealthRun(projectRef, { ...pipeline, defaultBranch });
  const fields = { name, defaultBranch, workflowName, retryUrl, ...getHealthFields(healthRun) };
  const batch = database.batch();

  // A new retryUrl clears the stored Authorization value, which must not reach another host.
  if (retryAuthorization || retryUrl !== pipeline.retryUrl) {
    fields.hasRetryAuthorization = Boolean(retryUrl && retryAuthorization);
    batch.update(getSecretsRef(projectRef, pipeline.id), {
      encryptedAuthorization: fields.hasRetryAuthorization
        ? secretCipher.encryptSecret(retryAuthorization)
        : null,
    });
  }
  if (isDefault) batch.update(getSummaryRef(projectRef), { defaultPipelineId: pipeline.id });
  writePipelineUpdate(batch, pipelineSnapshot, fields);
  await batch.commit();
}

/** An empty `retryAuthorization` keeps the saved one. `isDefault: false` leaves the default as it is. */
export function updatePipeline(dependencies, call) {
  return retryOnConflict(() => commitSettings(dependencies, call));
}

export async function rotatePipelineToken({ database, secretCipher }, call) {
  const { projectRef, pipeline } = await authorizePipelineWrite(database, call);
  const { token, storedFields } = createSourceToken(secretCipher);
  await getSecretsRef(projectRef, pipeline.id).update(storedFields);
  return { token };
}
