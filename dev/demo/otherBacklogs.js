import { DEMO_USERS } from './users.js';

const { ana, jonas, mina, theo } = DEMO_USERS;

export const DRIVER_BACKLOG = {
  sprints: [
    {
      goal: 'A courier sees today’s stops',
      items: [
        { title: 'Courier sign-in', points: 8, assignee: jonas, doneDay: 6 },
        { title: 'Stop list', points: 13, assignee: mina, doneDay: 12 },
      ],
    },
    {
      goal: 'Navigate between stops',
      items: [
        { title: 'Route map', points: 13, assignee: mina, doneDay: 9 },
        { title: 'Call the customer', points: 5, assignee: theo, doneDay: 12 },
        { title: 'Scan parcels', points: 8, assignee: jonas, doneDay: 20 },
      ],
    },
    {
      goal: 'Proof of delivery',
      items: [
        { title: 'Signature capture', points: 8, assignee: jonas, doneDay: 13 },
        { title: 'Background location', points: 13, assignee: mina, status: 'doing' },
      ],
    },
    {
      goal: 'Ready for the depot pilot',
      items: [
        { title: 'Delivery photo', points: 5, assignee: jonas, doneDay: 5 },
        { title: 'Pilot training guide', points: 3, assignee: ana },
      ],
    },
  ],
  unplannedItems: [
    { title: 'Work without a signal', points: 21 },
    { title: 'Reorder stops by traffic', points: 21 },
    { title: 'Failed delivery reasons', points: 8 },
  ],
};

export const HELP_BACKLOG = {
  sprints: [
    {
      goal: 'Publish the first articles',
      items: [
        { title: 'Article pages', points: 8, assignee: mina, doneDay: 6 },
        { title: 'Article search', points: 13, assignee: jonas, doneDay: 12 },
      ],
    },
    {
      goal: 'Start a return without calling us',
      startDay: 1,
      items: [
        { title: 'Order lookup', points: 5, assignee: jonas },
        { title: 'Return request form', points: 8, assignee: mina },
        { title: 'Printable return label', points: 8, assignee: theo },
      ],
    },
  ],
  unplannedItems: [
    { title: 'Hand over to live chat', points: 13 },
    { title: 'Translated articles', points: 13 },
    { title: 'Article ratings', points: 5 },
  ],
};
