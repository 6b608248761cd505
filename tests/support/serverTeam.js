// Users whose calls run the function handlers in this process, which is faster than a request.
import { addMember } from '../../dev/projectActions.js';
import { createServerDriver } from '../../dev/server/serverDriver.js';
import { createTestProject } from './clients.js';
import { pollUntil } from './polling.js';

export const driver = createServerDriver();

export async function createServerUser(displayName = 'Zoé Test') {
  return driver.createClient(await driver.createUser({ displayName }));
}

export async function createServerProject(fields) {
  return createTestProject({ manager: await createServerUser('Ana Manager'), ...fields });
}

export async function createServerMember({ projectId, manager }, role) {
  const member = await createServerUser();
  await addMember(manager, projectId, member, role);
  return member;
}

export async function createRemovedMember(project, role) {
  const member = await createServerMember(project, role);
  await project.manager.callFunction('removeMember', {
    projectId: project.projectId,
    memberId: member.userId,
  });
  return member;
}

/** Returns a project with one client per role, and an `outsider` who manages `otherProjectId`. */
export async function createServerTeam() {
  const [project, otherProject] = await Promise.all([createServerProject(), createServerProject()]);
  return {
    ...project,
    engineer: await createServerMember(project, 'engineer'),
    stakeholder: await createServerMember(project, 'stakeholder'),
    outsider: otherProject.manager,
    otherProjectId: otherProject.projectId,
  };
}

/** Reads with the rules off. Resolves with undefined for a missing document. */
export async function fetchStoredFields(path) {
  return (await driver.database.doc(path).get()).data();
}

export async function fetchStoredRoles(projectId) {
  const memberships = await driver.database.collection(`projects/${projectId}/memberships`).get();
  return Object.fromEntries(memberships.docs.map((member) => [member.id, member.get('role')]));
}

/** Resolves once the fields at `path`, undefined for a missing document, satisfy `isExpected`. */
export function waitForStoredFields(path, isExpected) {
  return pollUntil(() => fetchStoredFields(path), isExpected, { path });
}
