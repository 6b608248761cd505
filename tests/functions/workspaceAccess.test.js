import { randomUUID } from 'node:crypto';
import { createPipeline, postRunRecord } from '../../dev/buildActions.js';
import { ROLES } from '../../domain/permissions.js';
import { createTestChangeRequest } from '../support/changeRequests.js';
import { createTestClient, createTestMember } from '../support/clients.js';
import { createRemovedMember, createServerTeam, fetchStoredFields } from '../support/serverTeam.js';

let team;
let proposer;

beforeAll(async () => {
  team = { ...(await createServerTeam()), signedOutClient: createTestClient() };
  proposer = await createTestMember(team, 'engineer');
  team.removedManager = await createRemovedMember(team, 'manager');
});

async function createPipelineId() {
  return (await createPipeline(team.manager, team.projectId)).pipelineId;
}

async function createFailedRunId() {
  const pipeline = await createPipeline(team.manager, team.projectId);
  return postRunRecord(pipeline, { number: 1, status: 'failed', log: 'FAIL cart' });
}

const INPUT_FACTORIES = {
  createPipeline: () => ({ pipelineId: randomUUID(), name: 'api' }),
  updatePipeline: async () => ({ pipelineId: await createPipelineId(), name: 'api' }),
  rotatePipelineToken: async () => ({ pipelineId: await createPipelineId() }),
  deletePipeline: async () => ({ pipelineId: await createPipelineId() }),
  retryBuildRun: async () => ({ runId: await createFailedRunId() }),
  searchBuildLog: async () => ({ runId: await createFailedRunId(), searchText: 'cart' }),
  decideChangeRequest: async () => ({
    changeRequestId: (await createTestChangeRequest(proposer, team.projectId)).id,
    revision: 1,
    status: 'approved',
  }),
};

/** Resolves to `allowed`, or to the error code of the call. */
function fetchCallOutcome(actor, functionName, input) {
  return team[actor].callFunction(functionName, { projectId: team.projectId, ...input }).then(
    () => 'allowed',
    (error) => error.code,
  );
}

describe.each([
  ['createPipeline', ['manager']],
  ['updatePipeline', ['manager']],
  ['rotatePipelineToken', ['manager']],
  ['deletePipeline', ['manager']],
  ['retryBuildRun', ['manager', 'engineer']],
  ['searchBuildLog', ['manager', 'engineer', 'stakeholder']],
  ['decideChangeRequest', ['manager']],
])('%s', (functionName, allowedRoles) => {
  const deniedRoles = ROLES.filter((role) => !allowedRoles.includes(role));
  let input;
  beforeAll(async () => {
    input = await INPUT_FACTORIES[functionName]();
  });

  test('rejects a signed-out client', async () => {
    expect(await fetchCallOutcome('signedOutClient', functionName, input)).toBe('unauthenticated');
  });

  test.each([...deniedRoles, 'outsider', 'removedManager'])('denies the %s', async (actor) => {
    expect(await fetchCallOutcome(actor, functionName, input)).toBe('permission-denied');
  });

  test.each(allowedRoles)('allows the %s', async (actor) => {
    expect(await fetchCallOutcome(actor, functionName, input)).toBe('allowed');
  });
});

describe('another project’s id', () => {
  function callInOtherProject(functionName, input) {
    return fetchCallOutcome('outsider', functionName, { ...input, projectId: team.otherProjectId });
  }

  test.each([
    'updatePipeline',
    'rotatePipelineToken',
    'retryBuildRun',
    'searchBuildLog',
    'decideChangeRequest',
  ])('is not found by %s', async (functionName) => {
    const input = await INPUT_FACTORIES[functionName]();

    expect(await callInOtherProject(functionName, input)).toBe('not-found');
  });

  test.each([
    ['createPipeline', { name: 'api' }],
    ['deletePipeline', {}],
  ])('in %s does not change that project’s pipeline', async (functionName, input) => {
    const pipelineId = await createPipelineId();

    await callInOtherProject(functionName, { ...input, pipelineId });

    const pipeline = await fetchStoredFields(`projects/${team.projectId}/pipelines/${pipelineId}`);
    expect(pipeline.name).toBe('web');
  });
});
