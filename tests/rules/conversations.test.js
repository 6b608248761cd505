import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import {
  CONVERSATION_IDS,
  READERS_BY_CONVERSATION,
  setUpConversationRulesTest,
} from '../support/conversationRules.js';
import { MEMBER_ACTORS } from '../support/rules.js';

const { listAllowedActors } = setUpConversationRulesTest();

function listQueryReaders(...constraints) {
  return listAllowedActors((firestore) =>
    getDocs(query(collection(firestore, 'conversations'), ...constraints)),
  );
}

test.each(Object.entries(READERS_BY_CONVERSATION))(
  '%s is read by %j',
  async (name, expectedActors) => {
    const actors = await listAllowedActors((firestore) =>
      getDoc(doc(firestore, 'conversations', CONVERSATION_IDS[name])),
    );

    expect(actors).toEqual(expectedActors);
  },
);

test('only its participants can listen to a direct conversation before it exists', async () => {
  const actors = await listAllowedActors((firestore) =>
    getDoc(doc(firestore, 'conversations/engineer~manager')),
  );

  expect(actors).toEqual(['manager', 'engineer']);
});

test('only members list a project’s conversations', async () => {
  expect(await listQueryReaders(where('projectId', '==', 'alpha'))).toEqual(MEMBER_ACTORS);
});

test('only a user lists their direct conversations', async () => {
  expect(await listQueryReaders(where('participantIds', 'array-contains', 'engineer'))).toEqual([
    'engineer',
  ]);
});

test('nobody lists all direct conversations', async () => {
  expect(await listQueryReaders(where('projectId', '==', null))).toEqual([]);
});

test.each([
  [
    'creates',
    (firestore) =>
      setDoc(doc(firestore, 'conversations/alpha~channel~new'), { projectId: 'alpha' }),
  ],
  [
    'updates',
    (firestore) =>
      updateDoc(doc(firestore, 'conversations', CONVERSATION_IDS.channel), { title: 'new' }),
  ],
  ['deletes', (firestore) => deleteDoc(doc(firestore, 'conversations', CONVERSATION_IDS.channel))],
])('no client %s a conversation', async (description, operation) => {
  expect(await listAllowedActors(operation)).toEqual([]);
});
