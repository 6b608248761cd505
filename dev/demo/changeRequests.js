import { changeRequestSchema } from '../../domain/changeRequests.js';
import { DEMO_PROJECTS } from './projects.js';
import { DEMO_USERS } from './users.js';

const { checkout, driver: driverApp } = DEMO_PROJECTS;
const { ana, jonas, mina, theo } = DEMO_USERS;

const CHANGE_REQUESTS = [
  {
    id: 'demo-change-request',
    project: checkout,
    proposer: mina,
    day: -1,
    title: 'Add a second payment provider for EU cards',
    description:
      'Declines on EU cards doubled in December. A fallback provider would recover most of them before the beta.',
    costMinor: 800_000,
    scheduleDays: 5,
  },
  {
    id: 'demo-change-request-gift-cards',
    project: checkout,
    proposer: jonas,
    day: -3,
    title: 'Move gift cards to after the launch',
    description: 'Gift cards are 2% of orders and need their own ledger. They can follow in April.',
    costMinor: -350_000,
    scheduleDays: -4,
  },
  {
    id: 'demo-change-request-own',
    project: checkout,
    proposer: ana,
    day: -5,
    title: 'Run an accessibility audit before the beta',
    description: 'An outside audit of the pay sheet with VoiceOver and TalkBack.',
    costMinor: 240_000,
  },
  {
    id: 'demo-change-request-approved',
    project: checkout,
    proposer: jonas,
    day: -8,
    title: 'Drop support for the old cart API',
    description: 'Fewer than 1 in 500 sessions still use it, and it doubles our tax tests.',
    scheduleDays: -3,
    decision: {
      manager: theo,
      day: -4,
      status: 'approved',
      reason: 'Agreed. Give the two remaining partners 30 days’ notice.',
    },
  },
  {
    id: 'demo-change-request-rejected',
    project: checkout,
    proposer: mina,
    day: -24,
    title: 'Rebuild the address form with a new library',
    description: 'The current form is hard to extend to Japanese and Brazilian addresses.',
    costMinor: 600_000,
    scheduleDays: 10,
    decision: {
      manager: ana,
      day: -22,
      status: 'rejected',
      reason: 'Neither country is in the launch. Let’s revisit afterwards.',
    },
  },
  {
    id: 'demo-change-request-maps',
    project: driverApp,
    proposer: jonas,
    day: -2,
    title: 'License offline maps for rural routes',
    description: 'Couriers lose signal on about one route in ten.',
    costMinor: 450_000,
    scheduleDays: 3,
  },
];

export async function seedChangeRequests({ driver, getTime, actAs }) {
  for (const { id, project, proposer, day, decision, ...fields } of CHANGE_REQUESTS) {
    await driver.database.doc(`projects/${project.id}/changeRequests/${id}`).set({
      ...changeRequestSchema.cast(fields),
      projectId: project.id,
      proposerId: proposer.id,
      status: 'open',
      revision: 1,
      createdAt: getTime(day),
      updatedAt: getTime(day),
    });
    if (!decision) continue;

    await actAs(decision.manager, decision.day).callFunction('decideChangeRequest', {
      projectId: project.id,
      changeRequestId: id,
      revision: 1,
      status: decision.status,
      reason: decision.reason,
    });
  }
}
