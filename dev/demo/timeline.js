import { createRecord, updateRecord } from '../projectActions.js';
import { DEMO_PROJECTS } from './projects.js';
import { DEMO_USERS } from './users.js';

const { checkout, driver, help } = DEMO_PROJECTS;
const { ana, theo } = DEMO_USERS;

const MILESTONES = [
  { project: checkout, dueDay: -71, title: 'Design sign-off', isReached: true },
  { project: checkout, dueDay: -36, title: 'Internal alpha', isReached: true },
  { project: checkout, dueDay: -5, title: 'Security review', isReached: true },
  { project: checkout, dueDay: 9, title: 'Public beta', id: 'demo-milestone' },
  { project: checkout, dueDay: 30, title: 'Load test passed' },
  { project: checkout, dueDay: 58, title: 'General release' },
  { project: driver, dueDay: -30, title: 'Prototype on the road', isReached: true },
  { project: driver, dueDay: -2, title: 'Depot pilot' },
  { project: driver, dueDay: 41, title: 'Rollout to all couriers' },
  { project: help, dueDay: 19, title: 'Returns pilot' },
  { project: help, dueDay: 69, title: 'Launch' },
];

export async function seedTimeline({ actAs, getDate }) {
  for (const { project, dueDay, isReached, ...fields } of MILESTONES) {
    const id = await createRecord(actAs(ana, project.startDay), project.id, 'milestones', {
      ...fields,
      dueDate: getDate(dueDay),
    });
    if (isReached) {
      await updateRecord(actAs(theo, dueDay), project.id, 'milestones', { id, status: 'done' });
    }
  }
}
