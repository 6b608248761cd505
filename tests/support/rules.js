import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulatorConfig.js';

export const MEMBER_ACTORS = ['manager', 'engineer', 'stakeholder'];
export const OUTSIDER_ACTORS = ['signedOut', 'nonMember', 'removedMember', 'deletedUser'];
export const ALL_ACTORS = [...MEMBER_ACTORS, ...OUTSIDER_ACTORS];

export const OPERATIONS = {
  get: (firestore, path, id) => getDoc(doc(firestore, path, id)),
  list: (firestore, path) => getDocs(collection(firestore, path)),
  create: (firestore, path) => setDoc(doc(firestore, path, 'new'), { projectId: 'alpha' }),
  update: (firestore, path, id) => updateDoc(doc(firestore, path, id), { title: 'Changed' }),
  delete: (firestore, path, id) => deleteDoc(doc(firestore, path, id)),
};
export const WRITE_OPERATIONS = ['create', 'update', 'delete'];

export function loadRules(firebaseProjectId) {
  return initializeTestEnvironment({
    projectId: firebaseProjectId,
    firestore: {
      host: LOOPBACK_HOST,
      port: EMULATOR_PORTS.firestore,
      rules: readFileSync(process.env.FIRESTORE_RULES_FILE ?? 'firestore.rules', 'utf8'),
    },
  });
}

/**
 * Loads the rules into a Firebase project of the test file's own, where no function runs. Each
 * actor's user id is its name, and `projects/alpha` has one member per role.
 */
export function setUpRulesTest() {
  let environment;

  /** Writes `{ path: fields }` with the rules off. */
  function seedDocuments(fieldsByPath) {
    return environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      await Promise.all(
        Object.entries(fieldsByPath).map(([path, fields]) => setDoc(doc(firestore, path), fields)),
      );
    });
  }

  const firestoreByActor = new Map();
  function getFirestoreAs(actor) {
    if (!firestoreByActor.has(actor)) {
      const context =
        actor === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor, { email: `${actor}@example.com` });
      firestoreByActor.set(actor, context.firestore());
    }
    return firestoreByActor.get(actor);
  }

  /** Returns the actors for whom the rules allow `operation(firestore, actor)`. */
  async function listAllowedActors(operation) {
    const allowedActors = [];
    for (const actor of ALL_ACTORS) {
      try {
        await operation(getFirestoreAs(actor), actor);
        allowedActors.push(actor);
      } catch (error) {
        if (error.code !== 'permission-denied') throw error;
      }
    }
    return allowedActors;
  }

  function listActorsAllowedTo(operationName, collectionPath, documentId) {
    return listAllowedActors((firestore) =>
      OPERATIONS[operationName](firestore, collectionPath, documentId),
    );
  }

  beforeAll(async () => {
    environment = await loadRules(`demo-rules-${randomUUID().slice(0, 8)}`);
    const defineMembership = (projectId, userId, role) => ({
      [`projects/${projectId}/memberships/${userId}`]: { projectId, userId, role },
    });
    await seedDocuments({
      'projects/alpha': { name: 'Alpha' },
      ...defineMembership('alpha', 'manager', 'manager'),
      ...defineMembership('alpha', 'engineer', 'engineer'),
      ...defineMembership('alpha', 'stakeholder', 'stakeholder'),
      ...defineMembership('beta', 'nonMember', 'manager'),
      'projects/alpha/formerMembers/removedMember': { userId: 'removedMember' },
      // The marker alone must deny access: an interrupted deletion leaves the membership behind.
      ...defineMembership('alpha', 'deletedUser', 'manager'),
      'deletedUsers/deletedUser': {},
    });
  });
  afterAll(() => environment.cleanup());

  return { seedDocuments, getFirestoreAs, listAllowedActors, listActorsAllowedTo };
}
