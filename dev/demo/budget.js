import { createRecord } from '../projectActions.js';
import { DEMO_PROJECTS } from './projects.js';
import { DEMO_USERS } from './users.js';

const { checkout, driver, help } = DEMO_PROJECTS;

const SPEND_BY_PROJECT_ID = {
  [checkout.id]: [
    { day: -91, amountMinor: 480_000, category: 'Hardware', note: 'Test phones', isOneTime: true },
    { day: -86, amountMinor: 217_960, category: 'Licenses', note: 'Device testing' },
    { day: -79, amountMinor: 960_000, category: 'Contractors', note: 'Checkout design' },
    { day: -65, amountMinor: 284_015, category: 'Hosting', note: 'Staging cluster' },
    { day: -58, amountMinor: 1_280_000, category: 'Contractors', note: 'Payments specialist' },
    { day: -51, amountMinor: 264_500, category: 'Travel', note: 'Provider workshop' },
    { day: -44, amountMinor: 390_000, category: 'Licenses', note: 'Tax service' },
    { day: -34, amountMinor: 301_275, category: 'Hosting', note: 'Staging cluster' },
    { day: -28, amountMinor: 1_440_000, category: 'Contractors', note: 'Payments specialist' },
    { day: -21, amountMinor: 555_000, category: 'Research', note: 'Alpha usability study' },
    { day: -15, amountMinor: -42_000, category: 'Hosting', note: 'Outage credit' },
    { day: -6, amountMinor: 217_960, category: 'Licenses', note: 'Device testing' },
    { day: -4, amountMinor: 312_040, category: 'Hosting', note: 'Staging cluster' },
    {
      id: 'demo-spend',
      day: -2,
      amountMinor: 640_000,
      category: 'Contractors',
      note: 'Accessibility audit',
    },
  ],
  [driver.id]: [
    { day: -45, amountMinor: 720_000, category: 'Hardware', note: 'Scanners', isOneTime: true },
    { day: -30, amountMinor: 1_850_000, category: 'Contractors', note: 'Routing engine' },
    { day: -17, amountMinor: 460_000, category: 'Licenses', note: 'Maps' },
    { day: -5, amountMinor: 1_920_000, category: 'Contractors', note: 'Routing engine' },
  ],
  [help.id]: [
    { day: -16, amountMinor: 150_000, category: 'Licenses', note: 'Search service' },
    { day: -7, amountMinor: 640_000, category: 'Contractors', note: 'Technical writer' },
  ],
};

export async function seedBudget({ actAs, getDate }) {
  for (const [projectId, entries] of Object.entries(SPEND_BY_PROJECT_ID)) {
    for (const { day, ...fields } of entries) {
      await createRecord(actAs(DEMO_USERS.ana, day), projectId, 'spend', {
        ...fields,
        date: getDate(day),
      });
    }
  }
}
