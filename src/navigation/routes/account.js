export const ACCOUNT_ROUTES = [
  {
    name: 'Account',
    path: 'account',
    isOutsideProject: true,
    getComponent: () => require('../../screens/account/AccountScreen.js').default,
  },
];
