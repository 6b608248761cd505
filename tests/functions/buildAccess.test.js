import { createPipeline, postRunRecord } from '../../dev/buildActions.js';
import { createTestClient, createTestMember, createTestProject } from '../support/clients.js';
import { fetchSummary } from '../support/queries.js';

const clients = {};
let projectId;
let otherProjectId;

beforeAll(async () => {
  const project = await createTestProject();
  const otherProject = await createTestProject();
  projectId = project.projectId;
  otherProjectId = otherProject.projectId;
  clients.manager = project.manager;
  clients.engineer = await createTestMember(project, 'engineer');
  clients.stakeholder = await createTestMember(project, 'stakeholder');
  clients.nonMember = otherProject.manager;
  clients.signedOut = createTestClient();
});

async function createInput(functionName) {
  const pipeline = await createPipeline(clients.manager, projectId);
  const runId = await postRunRecord(pipeline, { number: 1, status: 'failed', log: 'FAIL cart' });
  const { pipelineId } = pipeline;
  return {
    createPipeline: { pipelineId: `${pipelineId}-new`, name: 'api' },
    updatePipeline: { pipelineId, name: 'api' },
    rotatePipelineToken: { pipelineId },
    deletePipeline: { pipelineId },
    retryBuildRun: { runId },
    searchBuildLog: { runId, searchText: 'cart' },
  }[functionName];
}

test.each([
  ['createPipeline', ['manager']],
  ['updatePipeline', ['manager']],
  ['rotatePipelineToken', ['manager']],
  ['deletePipeline', ['manager']],
  ['retryBuildRun', ['manager', 'engineer']],
  ['searchBuildLog', ['manager', 'engineer', 'stakeholder']],
])('%s is open only to %j', async (functionName, expectedActors) => {
  const input = { projectId, ...(await createInput(functionName)) };
  const allowedActors = [];

  for (const [actor, client] of Object.entries(clients)) {
    await client.callFunction(functionName, input).then(
      () => allowedActors.push(actor),
      ({ code }) => expect(code).toMatch(/^(permission-denied|unauthenticated)$/),
    );
  }

  expect(allowedActors).toEqual(expectedActors);
});

test.each(['updatePipeline', 'rotatePipelineToken', 'retryBuildRun', 'searchBuildLog'])(
  '%s does not find another project’s id',
  async (functionName) => {
    const input = { projectId: otherProjectId, ...(await createInput(functionName)) };

    await expect(clients.nonMember.callFunction(functionName, input)).rejects.toMatchObject({
      code: 'not-found',
    });
  },
);

test('deletePipeline leaves another project’s pipeline alone', async () => {
  const { pipelineId } = await createPipeline(clients.manager, projectId);

  await clients.nonMember.callFunction('deletePipeline', {
    projectId: otherProjectId,
    pipelineId,
  });

  expect((await fetchSummary(clients.manager, projectId)).pipelines).toHaveProperty(pipelineId);
});
