import { createRecord, updateRecord } from '../projectActions.js';
import { DEMO_PROJECTS } from './projects.js';
import { DEMO_USERS } from './users.js';

const { checkout, driver, help } = DEMO_PROJECTS;
const { ana, jonas, mina } = DEMO_USERS;

const RISKS = [
  {
    project: checkout,
    author: ana,
    day: -4,
    id: 'demo-risk',
    title: 'Audit slot is not confirmed',
    severity: 'medium',
  },
  {
    project: checkout,
    author: jonas,
    day: -11,
    title: 'EU card declines doubled with our only provider',
    severity: 'medium',
  },
  {
    project: checkout,
    author: mina,
    day: -19,
    title: 'Older Android tablets are not in the device lab',
    severity: 'low',
  },
  {
    project: checkout,
    author: jonas,
    day: -50,
    closedDay: -31,
    title: 'Tax service may miss the holiday load',
    severity: 'high',
  },
  {
    project: driver,
    author: mina,
    day: -6,
    title: 'Background location drains the battery in four hours',
    severity: 'high',
  },
  {
    project: help,
    author: ana,
    day: -9,
    title: 'Translations may arrive after the pilot',
    severity: 'low',
  },
];

export async function seedRisks({ actAs }) {
  for (const { project, author, day, closedDay, ...fields } of RISKS) {
    const id = await createRecord(actAs(author, day), project.id, 'risks', fields);
    if (closedDay) {
      await updateRecord(actAs(author, closedDay), project.id, 'risks', { id, open: false });
    }
  }
}
