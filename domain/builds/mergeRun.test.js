import { assert, property, shuffledSubarray } from 'fast-check';
import { createRun, mergeJobs, mergeRunDelivery } from './mergeRun.js';

const TIME = new Date('2027-01-04T12:00:00Z');

function mergeDeliveries(deliveries) {
  return deliveries.reduce(
    (run, delivery) => mergeRunDelivery(run, { jobId: 0, fields: {}, ...delivery }, TIME),
    createRun({ pipelineId: 'web', number: 42, attempt: 1 }, TIME),
  );
}

function shuffleDoubled(values) {
  return shuffledSubarray([...values, ...values], { minLength: 2 * values.length });
}

test('doubled deliveries in any order give the same run', () => {
  const deliveries = [
    { status: 'queued', fields: { branch: 'main', title: 'Waiting' } },
    { status: 'running', fields: { startedAt: new Date('2027-01-04T10:00:00Z') } },
    { status: null, fields: { log: { id: 'log' } } },
    { status: 'failed', fields: { title: 'Round tax' } },
  ];

  assert(
    property(shuffleDoubled(deliveries), (order) => {
      expect(mergeDeliveries(order)).toMatchObject({
        status: 'failed',
        branch: 'main',
        title: 'Round tax',
        startedAt: new Date('2027-01-04T10:00:00Z'),
        log: { id: 'log' },
      });
    }),
    { seed: 1 },
  );
});

test('doubled jobs in any order give the same steps', () => {
  const jobs = [
    { jobId: 1, name: 'Lint', status: 'running' },
    { jobId: 1, name: 'Lint', status: 'passed' },
    { jobId: 2, name: 'Test', status: 'failed' },
    { jobId: 3, name: 'Test', status: 'running' },
  ];

  assert(
    property(shuffleDoubled(jobs), (order) => {
      expect(order.reduce((steps, job) => mergeJobs(steps, [job]), [])).toEqual([
        { jobId: 1, name: 'Lint', status: 'passed' },
        { jobId: 3, name: 'Test', status: 'running' },
      ]);
    }),
    { seed: 1 },
  );
});

test('a log that arrives first marks the run as running', () => {
  expect(mergeDeliveries([{ status: null }]).status).toBe('running');
});

test('a result without a time finishes when it is received', () => {
  expect(mergeDeliveries([{ status: 'passed' }]).finishedAt).toEqual(TIME);
});

test('an unfinished run has no finish time', () => {
  expect(
    mergeDeliveries([{ status: 'running', fields: { finishedAt: TIME } }]).finishedAt,
  ).toBeNull();
});
