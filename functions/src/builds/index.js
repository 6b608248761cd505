import { object, string } from 'yup';
import { MAX_SEARCH_TEXT_LENGTH } from '../../../domain/builds/logChunks.js';
import { newPipelineSchema, pipelineSettingsSchema } from '../../../domain/builds/pipelines.js';
import { idSchema } from '../../../domain/validation.js';
import { searchBuildLog } from './logStorage.js';
import { createPipeline, deletePipeline, purgePipelineRuns } from './pipelineLifecycle.js';
import { rotatePipelineToken, updatePipeline } from './pipelineSettings.js';
import { receiveBuildWebhook } from './receiveBuildWebhook.js';
import { retryBuildRun } from './retryBuildRun.js';
import { BUILD_SECRETS } from './settings.js';

// A run's id starts with its pipeline's, and must still fit idSchema.
const pipelineIdFields = { projectId: idSchema, pipelineId: idSchema.max(100) };
const runIdFields = { projectId: idSchema, runId: idSchema };

// One request can hold a 20 MB log in several forms at once.
const LOG_PROCESSING_OPTIONS = { memory: '2GiB', concurrency: 4 };

export const buildFunctions = {
  createPipeline: {
    type: 'callable',
    schema: newPipelineSchema.shape(pipelineIdFields),
    handler: createPipeline,
    secrets: BUILD_SECRETS,
  },
  updatePipeline: {
    type: 'callable',
    schema: pipelineSettingsSchema.shape(pipelineIdFields),
    handler: updatePipeline,
    secrets: BUILD_SECRETS,
  },
  rotatePipelineToken: {
    type: 'callable',
    schema: object(pipelineIdFields),
    handler: rotatePipelineToken,
    secrets: BUILD_SECRETS,
  },
  deletePipeline: { type: 'callable', schema: object(pipelineIdFields), handler: deletePipeline },
  purgePipelineRuns: {
    type: 'documentDeleted',
    document: 'projects/{projectId}/pipelines/{pipelineId}',
    handler: purgePipelineRuns,
    options: { timeoutSeconds: 540 },
  },
  receiveBuildWebhook: {
    type: 'http',
    handler: receiveBuildWebhook,
    secrets: BUILD_SECRETS,
    options: LOG_PROCESSING_OPTIONS,
  },
  retryBuildRun: {
    type: 'callable',
    schema: object(runIdFields),
    handler: retryBuildRun,
    secrets: BUILD_SECRETS,
  },
  searchBuildLog: {
    type: 'callable',
    schema: object({ ...runIdFields, searchText: string().required().max(MAX_SEARCH_TEXT_LENGTH) }),
    handler: searchBuildLog,
    options: LOG_PROCESSING_OPTIONS,
  },
};
