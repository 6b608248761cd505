import { createRecord } from '../projectActions.js';
import { DEMO_PROJECTS } from './projects.js';
import { DEMO_USERS } from './users.js';

export async function seedReports({ actAs }) {
  await createRecord(actAs(DEMO_USERS.ana, 0, -45), DEMO_PROJECTS.checkout.id, 'reportNotes', {
    id: 'demo-report-note',
    periodId: 'week',
    text: 'We still expect to open the public beta on time. The audit slot is the one thing that could move it, and I need a decision on a second payment provider this week.',
  });
}
