import { COUNT_LIMITS } from '../../domain/limits.js';

const UNREACHABLE_MESSAGE = 'Milepost can’t be reached. Check your connection and try again.';
const WRONG_CREDENTIALS_MESSAGE = 'That e-mail and password don’t match.';
const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

const MESSAGES_BY_CODE = {
  offline: "You're offline",
  internal: UNREACHABLE_MESSAGE,
  unavailable: UNREACHABLE_MESSAGE,
  'deadline-exceeded': UNREACHABLE_MESSAGE,
  unauthenticated: 'Your sign-in has expired. Sign in again.',
  'permission-denied': 'You no longer have permission to do this.',
  'not-found': 'This has been deleted.',
  'already-exists': 'Someone has already added this.',
  'stale-revision': 'Someone else changed this while you had it open.',

  'auth/account-exists-with-different-credential':
    'An account with this e-mail already exists. Sign in the way you did before.',
  'auth/email-already-in-use': 'An account with this e-mail already exists.',
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/invalid-email': 'Enter a valid e-mail address.',
  'auth/network-request-failed': UNREACHABLE_MESSAGE,
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/user-mismatch': 'That’s a different account. Choose the one you use for Milepost.',
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/weak-password': 'Choose a stronger password.',
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,

  'invite-expired': 'This invite has expired. Ask for a new one.',
  'invite-not-found': 'No invite has this code. Check it, or ask for a new one.',
  'invite-rate-limited': 'You’ve entered 10 wrong codes in the last hour. Try again later.',
  'invite-used': 'This invite has already been used. Ask for a new one.',
  'last-manager': 'A project needs at least one manager. Make someone else a manager first.',

  'sprint-already-active': 'Another sprint is under way. Close it first.',
  'sprint-closed': 'This sprint is already closed.',
  'sprint-not-started': 'This sprint hasn’t started yet.',
  'sprint-started': 'This sprint has started, so it can’t be deleted.',
  'run-not-failed': 'Only a failed run can be retried.',
  'change-request-closed': 'This request has already been decided or withdrawn.',
  'own-change-request': 'Another manager has to decide on your own request.',
  'conversation-archived': 'This channel has been archived.',
  'image-unreadable': 'This image can’t be opened. Choose a JPEG, PNG or HEIC photo.',
  'sole-manager': 'Transfer or delete the projects that only you manage first.',
  'platform-sign-in-failed': 'That sign-in didn’t go through. Try again.',
  'recent-sign-in-required': 'Confirm that it’s you, then try again.',
};

const LIMIT_DESCRIPTIONS = {
  projectMembers: ['A project', 'members'],
  userProjects: ['An account', 'projects'],
  backlogItems: ['A project', 'backlog items'],
  spend: ['A project', 'spend entries'],
  docs: ['A project', 'docs'],
  pipelines: ['A project', 'pipelines'],
  channels: ['A project', 'channels'],
  checklistSize: ['A checklist', 'items'],
};

function getLimitMessage(limitName) {
  const [subject, unit] = LIMIT_DESCRIPTIONS[limitName];
  return `${subject} can have at most ${COUNT_LIMITS[limitName].toLocaleString('en-US')} ${unit}.`;
}

/** Returns the user's words for an AppError or a Firebase error. */
export function getErrorMessage({ code, details }) {
  // A server that is newer than the app can name a limit that is not listed.
  if (LIMIT_DESCRIPTIONS[details?.limitName]) return getLimitMessage(details.limitName);
  if (details?.fieldErrors) return Object.values(details.fieldErrors)[0];
  return MESSAGES_BY_CODE[code] ?? FALLBACK_MESSAGE;
}
