export const NOTIFICATION = {
  notificationId: 'run-482',
  title: 'web-checkout #482 failed',
  body: 'FAIL cart/total.test.js',
  target: { targetType: 'buildRun', targetId: 'run-482', projectId: 'checkout' },
};

export const ALERT_PUSH = { notification: NOTIFICATION, badgeCount: 3 };
export const BADGE_ONLY_PUSH = { notification: null, badgeCount: 3 };
