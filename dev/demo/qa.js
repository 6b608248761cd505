import { createRecord, updateRecord } from '../projectActions.js';
import { seedChecklists } from './checklists.js';
import { storeMockup } from './mockups.js';
import { DEMO_PROJECTS } from './projects.js';
import { DEMO_USERS } from './users.js';

const { ana, jonas, mina, theo } = DEMO_USERS;

const BUGS = [
  {
    id: 'demo-bug',
    reporter: ana,
    day: -1,
    title: 'Total is one cent higher than the receipt',
    steps:
      '1. Add the lamp, the fig and two mugs.\n2. Deliver to Portland and open Review order.\n\nExpected $172.52, but it shows $172.53.',
    severity: 'critical',
    sourceChecklistItemId: 'demo-checklist-item',
    mockupName: 'wrong-total',
  },
  {
    reporter: mina,
    day: -2,
    title: 'Keyboard covers the security code on small phones',
    steps: '1. On an iPhone SE, choose Add a new card.\n2. Tap Security code.',
    severity: 'major',
  },
  {
    reporter: jonas,
    day: -5,
    title: 'An expired exchange rate is not refreshed',
    steps: '1. Choose euros.\n2. Wait 30 minutes, then pay.\n\nThe old rate is charged.',
    severity: 'major',
  },
  { reporter: theo, day: -4, title: 'Yen totals show two decimals', severity: 'minor' },
  { reporter: mina, day: -9, title: 'Card art is blurry on tablets', severity: 'minor' },
  {
    id: 'demo-fixed-bug',
    reporter: mina,
    day: -14,
    title: 'A double tap on Pay charges twice',
    steps: '1. Slow the network to 3G.\n2. Tap Pay twice.',
    severity: 'critical',
    finalStatus: 'fixed',
  },
  {
    reporter: ana,
    day: -24,
    title: 'Postcodes with a space are refused',
    severity: 'major',
    finalStatus: 'closed',
  },
];

async function seedBugs({ driver, actAs }) {
  const projectId = DEMO_PROJECTS.checkout.id;
  for (const { reporter, day, mockupName, finalStatus, ...fields } of BUGS) {
    const photoId = mockupName
      ? await storeMockup(driver.database, { projectId, uploaderId: reporter.id, mockupName })
      : null;
    const id = await createRecord(actAs(reporter, day), projectId, 'bugs', { ...fields, photoId });
    if (finalStatus) {
      await updateRecord(actAs(jonas, day + 2), projectId, 'bugs', { id, status: finalStatus });
    }
  }
}

export async function seedQa(context) {
  await seedChecklists(context);
  await seedBugs(context);
}
