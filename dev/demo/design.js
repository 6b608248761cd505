import { createRecord } from '../projectActions.js';
import { storeMockup } from './mockups.js';
import { DEMO_PROJECTS } from './projects.js';
import { DEMO_USERS } from './users.js';

const { ana, jonas, mina } = DEMO_USERS;

const DESIGN_ITEMS = [
  {
    id: 'demo-design',
    author: ana,
    day: -1,
    mockupName: 'pay-sheet',
    title: 'Pay sheet, saved cards',
    specSentences: [
      'The default card is preselected and shown large.',
      'Show up to three saved cards, newest first.',
      'An expired card stays in the list, dimmed, with an “Update” link.',
      'The button repeats the total and stays above the home bar.',
    ],
  },
  {
    author: mina,
    day: -3,
    mockupName: 'confirmation',
    title: 'Order confirmation',
    specSentences: [
      'Lead with the delivery day, not the order number.',
      'The confetti plays once, and never with Reduce Motion on.',
    ],
  },
  {
    author: mina,
    day: -6,
    mockupName: 'address',
    title: 'Address search',
    specSentences: [
      'Suggest addresses from the third character, at most five.',
      'Manual entry is always one tap away.',
    ],
  },
  {
    author: jonas,
    day: -12,
    mockupName: 'currency',
    title: 'Currency picker',
    specSentences: [
      'Each amount uses its own currency’s format.',
      'The rate holds for 30 minutes. After that, ask before charging a new total.',
    ],
  },
  {
    author: mina,
    day: -20,
    mockupName: 'cart',
    title: 'Bag',
    specSentences: ['Tax and delivery are shown before checkout starts.'],
  },
  {
    id: 'demo-wide-design',
    author: ana,
    day: -33,
    mockupName: 'desktop-checkout',
    title: 'Desktop checkout',
    specSentences: [
      'One page from 1,024 px up.',
      'The order summary stays in view while the form scrolls.',
    ],
  },
];

export async function seedDesign({ driver, actAs }) {
  const projectId = DEMO_PROJECTS.checkout.id;
  for (const { author, day, mockupName, specSentences, ...fields } of DESIGN_ITEMS) {
    await createRecord(actAs(author, day), projectId, 'designItems', {
      ...fields,
      imageId: await storeMockup(driver.database, { projectId, uploaderId: author.id, mockupName }),
      specText: specSentences.join(' '),
    });
  }
}
