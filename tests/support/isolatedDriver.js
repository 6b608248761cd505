import { createIsolatedDatabase } from '../../dev/server/isolatedDatabase.js';
import { createServerDriver } from '../../dev/server/serverDriver.js';

/** Returns a server driver with a database of its own, where no trigger runs. */
export function createIsolatedDriver(dependencyOverrides) {
  return createServerDriver({
    database: createIsolatedDatabase().database,
    ...dependencyOverrides,
  });
}
