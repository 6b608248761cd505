import { assertFails } from '@firebase/rules-unit-testing';
import { OPERATIONS, setUpRulesTest, WRITE_OPERATIONS } from '../support/rules.js';

const INBOX_PATH = 'users/engineer/inbox';
const { seedDocuments, getFirestoreAs, listActorsAllowedTo } = setUpRulesTest();

beforeAll(() => seedDocuments({ [`${INBOX_PATH}/entry`]: { projectId: 'alpha' } }));

test.each(['get', 'list'])('only their owner can %s entries', async (operation) => {
  expect(await listActorsAllowedTo(operation, INBOX_PATH, 'entry')).toEqual(['engineer']);
});

test.each(WRITE_OPERATIONS)('no client can %s an entry', async (operation) => {
  expect(await listActorsAllowedTo(operation, INBOX_PATH, 'entry')).toEqual([]);
});

test('a deleted user cannot list their entries', () =>
  assertFails(OPERATIONS.list(getFirestoreAs('deletedUser'), 'users/deletedUser/inbox')));
