import { pickFields } from '../../../domain/collections.js';
import { assertWithinLimit } from '../../../domain/limits.js';

const PUBLIC_PROFILE_FIELDS = [
  'displayName',
  'email',
  'bio',
  'phone',
  'jobTitle',
  'timezone',
  'avatarThumbnailUrl',
  'focusOn',
  'quietStart',
  'quietEnd',
];

/** Returns the part of a profile that teammates read from the membership. */
export function pickPublicProfile(profile) {
  return pickFields(profile, PUBLIC_PROFILE_FIELDS);
}

export function buildUserMembershipsQuery(database, userId) {
  return database.collectionGroup('memberships').where('userId', '==', userId);
}

export async function assertUserProjectLimit(database, userId) {
  const memberships = await buildUserMembershipsQuery(database, userId).count().get();
  assertWithinLimit('userProjects', memberships.data().count + 1);
}

export function writeMembership(writer, projectRef, { profile, role, joinedAt }) {
  writer.create(projectRef.collection('memberships').doc(profile.id), {
    ...pickPublicProfile(profile),
    projectId: projectRef.id,
    userId: profile.id,
    role,
    joinedAt,
  });
  writer.delete(projectRef.collection('formerMembers').doc(profile.id));
}
