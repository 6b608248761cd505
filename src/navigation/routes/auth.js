export const AUTH_ROUTES = [
  {
    name: 'SignIn',
    path: 'sign-in',
    getComponent: () => require('../../screens/auth/SignInScreen.js').default,
  },
  {
    name: 'CreateAccount',
    path: 'create-account',
    getComponent: () => require('../../screens/auth/CreateAccountScreen.js').default,
  },
  {
    name: 'CreateInvitedAccount',
    path: 'join/:code',
    getComponent: () => require('../../screens/auth/CreateAccountScreen.js').default,
  },
  {
    name: 'ForgotPassword',
    path: 'forgot-password',
    getComponent: () => require('../../screens/auth/ForgotPasswordScreen.js').default,
  },
];
