import { DEMO_USERS } from './users.js';

const { ana, jonas, mina, theo } = DEMO_USERS;

const CLOSED_SPRINTS = [
  {
    goal: 'A cart that can be paid for in the sandbox',
    items: [
      { title: 'Checkout service skeleton', points: 5, assignee: jonas, doneDay: 3 },
      { title: 'Cart summary screen', points: 5, assignee: mina, doneDay: 5 },
      { title: 'Payment provider sandbox', points: 8, assignee: jonas, doneDay: 9 },
      { title: 'Order state machine', points: 8, assignee: theo, doneDay: 13 },
      { title: 'Card entry form', points: 8, assignee: mina, doneDay: 17 },
    ],
  },
  {
    goal: 'Pay by card from start to finish',
    items: [
      { title: 'Tokenize cards on the device', points: 5, assignee: mina, doneDay: 6 },
      { title: 'Authorize and capture payments', points: 13, assignee: jonas, doneDay: 11 },
      { title: 'Order confirmation screen', points: 5, assignee: mina, doneDay: 13 },
      { title: 'Confirmation e-mail', points: 3, assignee: theo, doneDay: 16 },
    ],
  },
  {
    goal: 'Shipping and tax in the total',
    items: [
      { title: 'Shipping address form', points: 5, assignee: mina, doneDay: 4 },
      { title: 'Delivery options and rates', points: 8, assignee: mina, doneDay: 9 },
      { title: 'Tax service integration', points: 13, assignee: jonas, doneDay: 12 },
      { title: '3-D Secure challenge', points: 8, assignee: jonas, doneDay: 18 },
    ],
  },
  {
    goal: 'Ready for the internal alpha',
    items: [
      { title: 'Promo codes', points: 5, assignee: theo, doneDay: 6 },
      { title: 'Guest checkout', points: 8, assignee: mina, doneDay: 8 },
      { title: 'Idempotent order creation', points: 8, assignee: jonas, doneDay: 11 },
      { title: 'Fix double charge on retry', points: 5, assignee: jonas, addedDay: 7, doneDay: 13 },
    ],
  },
  {
    goal: 'Wallet payments',
    items: [
      { title: 'Cache tax rates', points: 3, assignee: jonas, doneDay: 3 },
      { title: 'Apple Pay', points: 13, assignee: mina, doneDay: 8 },
      { title: 'Payment webhooks', points: 8, assignee: jonas, doneDay: 10 },
      { title: 'Google Pay', points: 8, assignee: mina, doneDay: 13 },
      { title: 'Funnel analytics', points: 5, assignee: theo, doneDay: 17 },
    ],
  },
  {
    goal: 'Refunds and local currencies',
    items: [
      { title: 'Daily exchange rates', points: 5, assignee: jonas, doneDay: 5 },
      { title: 'Prices in local currency', points: 8, assignee: mina, doneDay: 8 },
      { title: 'Screen reader labels', points: 3, assignee: mina, addedDay: 6, doneDay: 10 },
      { title: 'Full and partial refunds', points: 13, assignee: jonas, doneDay: 12 },
      { title: 'Card vault migration', points: 3, assignee: jonas, doneDay: 17 },
    ],
  },
];

const ACTIVE_SPRINT = {
  goal: 'Returning customers pay with a saved card',
  items: [
    {
      id: 'demo-item',
      title: 'Saved cards on the pay sheet',
      description:
        'List saved cards above the card form, with the last used one selected. An expired card stays in the list but can’t be chosen.',
      points: 8,
      assignee: mina,
      status: 'doing',
    },
    {
      title: 'Retry declined payments',
      description: 'Waiting for the provider to enable soft decline codes in our sandbox.',
      points: 5,
      assignee: jonas,
      status: 'doing',
      isBlocked: true,
    },
    { title: 'Address autocomplete', points: 3, assignee: ana, status: 'doing' },
    { title: 'Receipts in local currency', points: 3, assignee: mina },
    { title: 'Refund audit trail', points: 5, assignee: ana, doneDay: 4 },
    { title: 'Beta release notes', points: 2, assignee: ana },
    { title: 'Remove a saved card', points: 3, assignee: mina, doneDay: 7 },
    { title: 'Consent to store a card', points: 3, assignee: theo, doneDay: 8 },
    { title: 'Card expiry reminders', points: 5, assignee: jonas, doneDay: 9 },
    { title: 'Card brand icons', points: 2, assignee: mina, doneDay: 9 },
    { title: 'Mask card numbers in logs', points: 5, assignee: jonas, addedDay: 8, doneDay: 10 },
  ],
};

const PLANNED_SPRINT = {
  goal: 'Open the public beta',
  items: [
    { title: 'Gradual rollout switch', points: 5, assignee: jonas },
    { title: 'One-tap reorder', points: 8, assignee: mina },
    { title: 'Beta feedback form', points: 3, assignee: ana },
    { title: 'Payment failure alerts', points: 5 },
  ],
};

export const CHECKOUT_BACKLOG = {
  sprints: [...CLOSED_SPRINTS, ACTIVE_SPRINT, PLANNED_SPRINT],
  unplannedItems: [
    { title: 'Retire the old checkout', points: 8 },
    { title: 'Pay in installments', points: 13 },
    { title: 'Gift cards', points: 13 },
    { title: 'SEPA direct debit', points: 13 },
    { title: 'Invoices for business customers', points: 8 },
    { title: 'Fraud review queue', points: 8 },
    { title: 'Load test at holiday volume', points: 8, assignee: jonas },
    { title: 'Pickup point selector', points: 5 },
    { title: 'Update the terms of sale link', points: 1 },
  ],
};
