import { randomUUID } from 'node:crypto';
import { INITIAL_PROFILE_FIELDS } from '../../domain/profile.js';
import { FUNCTION_DEFINITIONS } from '../../functions/src/definitions.js';
import { runCallable } from '../../functions/src/runCallable.js';
import { createDevDependencies } from './dependencies.js';

/**
 * Runs the real function handlers in this process against the emulators' data. Unlike a request to
 * the Functions emulator, a call can choose its user, its time and its dependencies.
 */
export function createServerDriver(dependencyOverrides) {
  const dependencies = { ...createDevDependencies(), ...dependencyOverrides };

  function getDependenciesAt(time) {
    return time ? { ...dependencies, clock: { getCurrentTime: () => time } } : dependencies;
  }

  /** Returns a client that acts as `userId` at `time`, which defaults to now. */
  function createClient(userId, time) {
    const auth = { uid: userId, token: { auth_time: Math.floor(Date.now() / 1000) } };
    return {
      userId,
      callFunction: (name, data) =>
        runCallable(FUNCTION_DEFINITIONS[name], getDependenciesAt(time), { auth, data }),
    };
  }

  /** Creates a sign-in and its profile, as signing up does. Returns the user's id. */
  async function createUser({
    id = randomUUID(),
    email = `${id}@example.com`,
    password,
    ...profileFields
  }) {
    await dependencies.auth.createUser({ uid: id, email, password });
    await dependencies.database.doc(`users/${id}`).set({
      email,
      ...INITIAL_PROFILE_FIELDS,
      lastSeenAt: new Date(),
      createdAt: new Date(),
      ...profileFields,
    });
    return id;
  }

  return {
    database: dependencies.database,
    dependencies,
    getDependenciesAt,
    createClient,
    createUser,
  };
}
