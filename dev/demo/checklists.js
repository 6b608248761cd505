import { createRecord, updateRecord } from '../projectActions.js';
import { DEMO_PROJECTS } from './projects.js';
import { DEMO_USERS } from './users.js';

const { ana, jonas, mina } = DEMO_USERS;

const CHECKLISTS = [
  {
    id: 'demo-checklist',
    title: 'Beta release checklist',
    author: mina,
    day: -2,
    checkedDay: 0,
    items: [
      { text: 'Pay with a saved card', tester: mina },
      { text: 'Pay with a new card and save it', tester: mina, note: 'iPhone 15 and Pixel 8' },
      {
        id: 'demo-checklist-item',
        text: 'Total matches the receipt',
        note: 'One cent too high with three lines',
      },
      { text: '3-D Secure returns to the pay sheet', tester: jonas },
      { text: 'A declined card keeps the bag' },
      { text: 'Address search suggests within a second', tester: mina },
      { text: 'Manual address entry works', tester: mina },
      { text: 'Euro, pound and yen totals are right', tester: jonas },
      { text: 'A double tap on Pay charges once', tester: jonas },
      { text: 'The confirmation e-mail arrives', tester: ana },
      { text: 'Guest checkout needs no account', tester: ana },
      { text: 'A refund reaches the original card' },
      { text: 'Checkout survives a lost connection' },
      { text: 'Rollback has been rehearsed on staging' },
    ],
  },
  {
    title: 'Accessibility review',
    author: ana,
    day: -8,
    checkedDay: -3,
    items: [
      { text: 'VoiceOver reads the pay sheet in order', tester: mina },
      { text: 'Errors are announced', tester: mina },
      { text: 'TalkBack reaches every control' },
      { text: 'Nothing is clipped at 200% text' },
      { text: 'Checkout works with a keyboard alone' },
    ],
  },
  {
    title: 'Internal alpha checklist',
    author: jonas,
    day: -25,
    checkedDay: -22,
    items: [
      { text: 'A test order reaches the warehouse', tester: jonas },
      { text: 'Card numbers stay out of the logs', tester: jonas },
      { text: 'The old checkout can be switched back on', tester: ana },
    ],
  },
];

export async function seedChecklists({ actAs }) {
  const projectId = DEMO_PROJECTS.checkout.id;
  for (const { author, day, checkedDay, items, ...checklistFields } of CHECKLISTS) {
    const client = actAs(author, day);
    const checklistId = await createRecord(client, projectId, 'checklists', checklistFields);
    const checkedItems = [];
    for (const [position, { tester, ...itemFields }] of items.entries()) {
      const fields = { ...itemFields, checklistId, position };
      const id = await createRecord(client, projectId, 'checklistItems', fields);
      if (tester) checkedItems.push({ id, tester, minuteOffset: position * 12 - 430 });
    }
    for (const { id, tester, minuteOffset } of checkedItems) {
      const testerClient = actAs(tester, checkedDay, minuteOffset);
      await updateRecord(testerClient, projectId, 'checklistItems', { id, checked: true });
    }
  }
}
