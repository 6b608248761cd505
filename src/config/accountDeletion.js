export const ACCOUNT_DELETION_SUMMARY =
  'Your profile, photo and sign-in are removed for good, and you leave all your projects. Your messages and past work stay, under “Deleted user”.';
