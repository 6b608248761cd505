import {
  getAnnouncementsId,
  getChangeRequestThreadId,
  getChannelId,
  getDirectConversationId,
  getGeneralChannelId,
  getProjectThreadId,
} from '../../domain/conversations.js';
import { formatUserToken } from '../../domain/text.js';
import { DEMO_PROJECTS } from './projects.js';
import { DEMO_USERS } from './users.js';

const { ana, jonas, mina, sara, theo } = DEMO_USERS;
const { checkout, driver, help } = DEMO_PROJECTS;

export const DEMO_CHANNELS = [
  { title: 'design' },
  { title: 'release' },
  { title: 'kickoff', isArchived: true },
];

/** `offsets` are days and minutes from now. Each reader has read a message unless it `isUnread`. */
function defineMessage(author, offsets, body, options) {
  return { author, offsets, body, ...options };
}

/** Maps a conversation's id to its messages, oldest first. */
export const DEMO_MESSAGES = {
  [getAnnouncementsId(checkout.id)]: [
    defineMessage(
      ana,
      [-9, -200],
      'Sprint 6 starts today. The goal: saved cards ready for the beta.',
      {
        reactions: { '🚀': [jonas, mina, theo] },
      },
    ),
    defineMessage(theo, [0, -140], 'Code freeze starts Wednesday at noon', { isUnread: true }),
  ],
  [getGeneralChannelId(checkout.id)]: [
    defineMessage(
      theo,
      [-1, -95],
      'Notes from the provider call: https://example.com/notes/payments',
    ),
    defineMessage(theo, [-1, -94], 'They ask us to send an `Idempotency-Key` with every retry.'),
    defineMessage(ana, [-1, -80], 'Thanks, I’ll add that to the backlog.', {
      reactions: { '👍': [theo] },
    }),
    defineMessage(mina, [0, -105], 'Saved cards are on staging. Try them before stand-up.', {
      id: 'demo-thread',
      reactions: { '🎉': [ana, jonas, sara, theo], '👀': [jonas, theo] },
      replies: [
        defineMessage(jonas, [0, -101], 'Works with my test Visa. Amex shows the wrong logo.'),
        defineMessage(ana, [0, -98], 'Is that a blocker for the beta?'),
        defineMessage(mina, [0, -96], 'No, it’s one asset. I’ll swap it today.'),
      ],
    }),
    defineMessage(mina, [0, -89], 'This needs a decision this week.', {
      changeRequestId: 'demo-change-request',
    }),
    defineMessage(
      jonas,
      [0, -8],
      `${formatUserToken(ana.id)} can you look at #482? Tax is off by one cent.`,
      {
        isUnread: true,
      },
    ),
  ],
  [getChannelId(checkout.id, 'design')]: [
    defineMessage(mina, [-2, -60], 'New pay sheet is up', { reactions: { '❤️': [ana, sara] } }),
  ],
  [getChannelId(checkout.id, 'release')]: [
    defineMessage(jonas, [-3, -75], 'What’s left before we cut the beta build?'),
    defineMessage(ana, [-3, -40], 'Checklist is ready'),
  ],
  [getChannelId(checkout.id, 'kickoff')]: [
    defineMessage(ana, [-90, 0], 'Scope is agreed. Let’s carry on in general.'),
  ],
  [getProjectThreadId(checkout.id)]: [
    defineMessage(theo, [-4, -30], 'Are local currencies still in scope for the beta?'),
    defineMessage(ana, [-4, -20], 'Euros and pounds are. The rest follow at launch.'),
  ],
  [getChangeRequestThreadId(checkout.id, 'demo-change-request')]: [
    defineMessage(sara, [0, -98], 'Is the $8,000 a one-time cost?'),
    defineMessage(mina, [0, -90], 'Yes. Fees per payment stay the same.'),
  ],
  [getAnnouncementsId(driver.id)]: [
    defineMessage(theo, [-5, -120], 'The depot pilot moves back by one week'),
  ],
  [getGeneralChannelId(driver.id)]: [
    defineMessage(ana, [-4, -50], 'Who can ride along with a courier on Thursday?', {
      replies: [
        defineMessage(jonas, [0, -45], 'I can take the morning route.', { isUnread: true }),
      ],
    }),
  ],
  [getGeneralChannelId(help.id)]: [
    defineMessage(mina, [-6, -10], 'The returns flow is ready for review'),
  ],
  [getDirectConversationId(ana.id, sara.id)]: [
    defineMessage(ana, [-7, -30], 'The beta date is confirmed.', { reactions: { '🙏': [sara] } }),
    defineMessage(sara, [0, -52], 'Could you send the weekly report?', { isUnread: true }),
  ],
  [getDirectConversationId(ana.id, jonas.id)]: [
    defineMessage(jonas, [-2, -15], 'I’m out on Friday afternoon.'),
  ],
  [getDirectConversationId(ana.id, mina.id)]: [
    defineMessage(mina, [-8, -25], 'The test phones have arrived.'),
    defineMessage(ana, [-8, -20], 'Thanks!'),
  ],
};
