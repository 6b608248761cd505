import { pressButtons } from '../../browser.js';
import { DEMO_USERS, EMPTY_PROJECT_USER } from '../../demo/users.js';
import { listStateScenes } from '../stateScenes.js';

// The app reads the permission again when it returns to the foreground.
function setPushPermission(permission) {
  return async (page) => {
    for (const visibilityState of ['hidden', 'visible']) {
      await page.evaluate(
        (values) => {
          window.pushGateway.state.permission = values.permission;
          Object.defineProperty(document, 'visibilityState', {
            value: values.visibilityState,
            configurable: true,
          });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        { permission, visibilityState },
      );
    }
  };
}

export const INBOX_SCENES = [
  { name: 'inbox', path: 'inbox' },
  ...listStateScenes({ name: 'inbox', path: 'inbox', collectionName: 'inbox' }),
  {
    name: 'inbox-target',
    path: 'inbox?scope=mine',
    user: DEMO_USERS.ana,
    prepare: (page) => page.getByText('#482 failed').first().click(),
  },
  { name: 'inbox-filter', path: 'inbox', prepare: pressButtons('Filter') },
  { name: 'inbox-filtered', path: 'inbox?scope=mine&project=demo-checkout', isPhoneOnly: true },
  {
    name: 'inbox-no-matches',
    path: 'inbox?scope=mine',
    user: EMPTY_PROJECT_USER,
    isPhoneOnly: true,
  },
  {
    name: 'inbox-push-prompt',
    path: 'inbox',
    prepare: setPushPermission('requestable'),
    isPhoneOnly: true,
  },
  {
    name: 'inbox-push-denied',
    path: 'inbox',
    prepare: setPushPermission('denied'),
    isPhoneOnly: true,
  },
  { name: 'my-work', path: 'inbox?view=work' },
  { name: 'my-work-engineer', path: 'inbox?view=work', user: DEMO_USERS.jonas, isPhoneOnly: true },
  ...listStateScenes({ name: 'my-work', path: 'inbox?view=work', collectionName: 'backlogItems' }),
  { name: 'quiet-hours', path: 'account', user: DEMO_USERS.jonas, isPhoneOnly: true },
  {
    name: 'quiet-hours-time',
    path: 'account',
    user: DEMO_USERS.jonas,
    prepare: pressButtons(/^From/),
  },
];
