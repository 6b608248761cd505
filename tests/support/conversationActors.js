import { ROLES } from '../../domain/permissions.js';
import { createTestClient } from './clients.js';
import { createIsolatedMessageServer } from './isolatedMessageServer.js';

/** The actors who are not members of the project, each with the error code that a callable answers. */
export const NON_MEMBER_CASES = [
  ['signedOut', 'unauthenticated'],
  ['outsider', 'permission-denied'],
  ['removedMember', 'permission-denied'],
];

/**
 * Seeds a project, and returns `{ server, projectId, clients }`. `clients` has one entry per role
 * and per actor of NON_MEMBER_CASES. The outsider manages another project.
 */
export async function seedConversationActors() {
  const server = createIsolatedMessageServer();
  const [outsider, removedMember, ...members] = await Promise.all(
    ['manager', 'manager', ...ROLES].map((role) => server.seedUser({ role })),
  );
  const { projectId } = await server.seedChannel([...members, removedMember]);
  await server.seedChannel([outsider]);
  await server.database.doc(`projects/${projectId}/memberships/${removedMember.id}`).delete();

  const clients = {
    ...Object.fromEntries(members.map(({ role, id }) => [role, server.createClient(id)])),
    signedOut: createTestClient(),
    outsider: server.createClient(outsider.id),
    removedMember: server.createClient(removedMember.id),
  };
  return { server, projectId, clients };
}
