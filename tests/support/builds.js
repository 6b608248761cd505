import { createPipeline } from '../../dev/buildActions.js';
import { buildPipelineQuery, buildRunsQuery } from '../../src/services/queries/builds.js';
import { createTestProject } from './clients.js';

/** Returns a new project with its default `pipeline`, named `web`. */
export async function createProjectWithPipeline(projectOptions) {
  const project = await createTestProject(projectOptions);
  return { ...project, pipeline: await createPipeline(project.manager, project.projectId) };
}

export function updatePipeline(client, { projectId, pipelineId }, fields) {
  return client.callFunction('updatePipeline', { projectId, pipelineId, name: 'web', ...fields });
}

export async function fetchPipeline(client, { projectId, pipelineId }) {
  const [pipeline] = await client.database.fetchDocuments(
    buildPipelineQuery(projectId, pipelineId),
  );
  return pipeline;
}

/** Returns the pipeline's runs, latest first. */
export function fetchRuns(client, { projectId, pipelineId }) {
  return client.database.fetchDocuments(buildRunsQuery(projectId, pipelineId));
}

/** Returns a log of 100-byte lines that read `step <line number> …`, but for one `ERROR: failed …`. */
export function generateLog({ lineCount, errorLineNumber }) {
  return Array.from({ length: lineCount }, (_, index) => {
    const text = index + 1 === errorLineNumber ? 'ERROR: failed' : `step ${index + 1}`;
    return `${`${text} `.padEnd(99, '.')}\n`;
  }).join('');
}
