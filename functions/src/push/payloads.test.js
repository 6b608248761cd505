import fc from 'fast-check';
import { buildApnsNotification, buildFcmMessage, truncateToBytes } from './payloads.js';

describe('truncateToBytes', () => {
  test.each([
    ['keeps a text that fits exactly', '服务器', 9, '服务器'],
    ['counts bytes, not characters', '请重启服务器', 9, '请重…'],
    ['counts JSON escapes', '""""""', 7, '""…'],
    ['keeps a joined emoji whole or drops it', 'ab👩‍💻👩‍💻', 20, 'ab👩‍💻…'],
  ])('%s', (description, text, maxBytes, expected) => {
    expect(truncateToBytes(text, maxBytes)).toBe(expected);
  });
});

test.each([
  ['APNs', (pushToken, push) => buildApnsNotification(pushToken, push).rawPayload],
  ['FCM', (pushToken, push) => buildFcmMessage(pushToken, push).data],
])(
  'an %s payload fits 4,096 bytes with any text and the longest ids',
  (serviceName, buildPayload) => {
    const longestId = 'x'.repeat(257);
    const target = {
      targetType: 'conversation',
      targetId: longestId,
      projectId: longestId,
      threadMessageId: longestId,
    };
    const fragments = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' }));

    fc.assert(
      fc.property(fragments, (fragment) => {
        const text = fragment.repeat(2000);
        const notification = { notificationId: longestId, title: text, body: text, target };
        const payload = buildPayload({ userId: longestId }, { notification, badgeCount: 1000 });

        expect(Buffer.byteLength(JSON.stringify(payload))).toBeLessThanOrEqual(4096);
      }),
      { seed: 4, numRuns: 30 },
    );
  },
);
