import { readFileSync } from 'node:fs';
import { createRecord } from '../projectActions.js';
import { DEMO_PROJECTS } from './projects.js';
import { DEMO_USERS } from './users.js';

const { checkout, driver, help } = DEMO_PROJECTS;
const { ana, jonas, mina, theo } = DEMO_USERS;

function readBody(fileName) {
  return readFileSync(new URL(`docs/${fileName}`, import.meta.url), 'utf8');
}

const DOCS = [
  {
    project: checkout,
    author: jonas,
    day: 0,
    id: 'demo-doc',
    type: 'runbook',
    title: 'Payment outage runbook',
    body: readBody('payment-outage.md'),
  },
  {
    project: checkout,
    author: mina,
    day: -2,
    id: 'demo-doc-spec',
    type: 'spec',
    title: 'Saved cards',
    body: readBody('saved-cards.md'),
  },
  {
    project: checkout,
    author: ana,
    day: -5,
    type: 'note',
    title: 'Sprint 5 retrospective',
    body: '## Keep\n\n- Pairing on payment changes\n- Demos on real phones\n\n## Change\n\n- [x] Quarantine flaky tests the same day\n- [ ] Estimate before planning, not during it',
  },
  {
    project: checkout,
    author: jonas,
    day: -12,
    type: 'spec',
    title: 'Tax rounding',
    body: 'Tax is rounded **per line item**, half to even, in the currency’s minor unit. The order’s tax is the sum of its lines, so a partial refund always matches the original payment.',
  },
  {
    project: checkout,
    author: theo,
    day: -20,
    type: 'runbook',
    title: 'Rotate the provider’s API keys',
    body: '1. Create a second key in the provider’s dashboard.\n2. Deploy it to staging and make a test payment.\n3. Deploy it to production.\n4. Revoke the old key after 24 hours.',
  },
  {
    project: checkout,
    author: ana,
    day: -60,
    type: 'note',
    title: 'How we work',
    body: 'Sprints last two weeks. Anything that moves the budget or the launch date goes through a change request.',
  },
  {
    project: driver,
    author: mina,
    day: -7,
    type: 'spec',
    title: 'Proof of delivery',
    body: 'A delivery ends with a photo or a signature. Both are queued on the phone until it has a signal.',
  },
  {
    project: help,
    author: ana,
    day: -3,
    type: 'note',
    title: 'Writing a help article',
    body: 'Answer the question in the first sentence. Use the customer’s words, and one task per article.',
  },
];

export async function seedDocs({ actAs }) {
  for (const { project, author, day, ...fields } of DOCS) {
    await createRecord(actAs(author, day, -125), project.id, 'docs', fields);
  }
}
