import fc from 'fast-check';
import { calculateHealth, compareHealthStatuses } from './health.js';
import { createEmptySummary } from './summary.js';

const project = { startDate: '2027-01-01', endDate: '2027-04-10', budgetTotalMinor: 1_000_000 };
const FAILING_PIPELINES = {
  web: { name: 'web', isFailing: true },
  api: { name: 'api', isFailing: false },
};

const CAUSE_EXAMPLES = [
  {
    kind: 'failingPipeline',
    status: 'red',
    fields: { pipelines: FAILING_PIPELINES, defaultPipelineId: 'web' },
  },
  { kind: 'highRisks', status: 'red', fields: { openRiskCounts: { high: 1 } } },
  {
    kind: 'overdueMilestones',
    status: 'red',
    fields: { upcomingMilestoneCounts: { '2027-02-18': 1 } },
  },
  { kind: 'budgetForecast', status: 'amber', fields: { spentMinor: 480_000 } },
];

/** The health on day 50 of 100. */
function calculateHealthWith(summaryFields) {
  return calculateHealth({
    project,
    summary: { ...createEmptySummary(), ...summaryFields },
    currentDate: '2027-02-19',
  });
}

test('a new project is green with no causes', () => {
  expect(calculateHealthWith({})).toEqual({ status: 'green', causes: [] });
});

test.each(CAUSE_EXAMPLES)('$kind makes health $status', ({ kind, status, fields }) => {
  expect(calculateHealthWith(fields)).toMatchObject({ status, causes: [{ kind }] });
});

test('a medium risk makes health amber', () => {
  expect(calculateHealthWith({ openRiskCounts: { medium: 2 } })).toMatchObject({
    status: 'amber',
    causes: [{ kind: 'mediumRisks', count: 2 }],
  });
});

test('a red forecast makes health amber', () => {
  expect(calculateHealthWith({ spentMinor: 600_000 }).status).toBe('amber');
});

test.each([
  ['a low risk', { openRiskCounts: { low: 3 } }],
  ['a milestone due today', { upcomingMilestoneCounts: { '2027-02-19': 1 } }],
  ['a past milestone that is done', { upcomingMilestoneCounts: { '2027-02-01': 0 } }],
  [
    'a failing pipeline that is not the default',
    { pipelines: FAILING_PIPELINES, defaultPipelineId: 'api' },
  ],
])('%s leaves health green', (_, summaryFields) => {
  expect(calculateHealthWith(summaryFields).status).toBe('green');
});

test('any combination of causes is listed in full, red first', () => {
  const property = fc.property(fc.subarray(CAUSE_EXAMPLES), (examples) => {
    const { causes } = calculateHealthWith(
      Object.assign({}, ...examples.map(({ fields }) => fields)),
    );

    expect(causes.map(({ kind }) => kind)).toEqual(examples.map(({ kind }) => kind));
  });
  fc.assert(property, { seed: 2 });
});

test('statuses sort worst first', () => {
  expect(['green', 'red', 'amber'].sort(compareHealthStatuses)).toEqual(['red', 'amber', 'green']);
});
