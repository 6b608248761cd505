export const ACCOUNT_ROUTES = [
  {
    name: 'Account',
    path: 'account',
    isOutsideProject: true,
    getComponent: () => require('../../screens/account/AccountScreen.js').default,
  },
  {
    name: 'ProfileEditor',
    path: 'account/profile',
    isDetail: true,
    isOutsideProject: true,
    getComponent: () => require('../../screens/account/ProfileEditorScreen.js').default,
  },
  {
    name: 'ChangePassword',
    path: 'account/password',
    isDetail: true,
    isOutsideProject: true,
    getComponent: () => require('../../screens/account/ChangePasswordScreen.js').default,
  },
  {
    name: 'DeleteAccount',
    path: 'account/delete',
    isDetail: true,
    isOutsideProject: true,
    getComponent: () => require('../../screens/account/DeleteAccountScreen.js').default,
  },
];
