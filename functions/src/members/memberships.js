import { pickFields } from '../../../domain/collections.js';
import { AppError } from '../../../domain/errors.js';
import { buildDirectoryEntry } from '../../../domain/memberDirectory.js';
import { isSoleManager } from '../../../domain/members.js';
import { requireRecord } from '../common/documents.js';
import { getFormerMemberRef } from './formerMembers.js';
import { writeDirectoryEntry } from './memberDirectory.js';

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

export function getMembershipRef(projectRef, userId) {
  return projectRef.collection('memberships').doc(userId);
}

/** Reading every role in the transaction serializes changes that could remove the last manager. */
export async function fetchMembers(transaction, projectRef) {
  const memberships = await transaction.get(
    projectRef.collection('memberships').select('userId', 'role', 'displayName'),
  );
  return memberships.docs.map((membership) => membership.data());
}

export function assertNotSoleManager(members, userId) {
  if (isSoleManager(members, userId)) {
    throw new AppError('last-manager', `user ${userId} is the only manager of the project`);
  }
}

/** Reading it in the transaction keeps a new membership from copying a stale or deleted profile. */
export async function fetchProfile(transaction, database, userId) {
  return requireRecord(await transaction.get(database.collection('users').doc(userId)));
}

export function writeMembership(writer, projectRef, { profile, role, joinedAt }) {
  writer.create(getMembershipRef(projectRef, profile.id), {
    ...pickPublicProfile(profile),
    projectId: projectRef.id,
    userId: profile.id,
    role,
    joinedAt,
  });
  writer.delete(getFormerMemberRef(projectRef, profile.id));
  writeDirectoryEntry(writer, projectRef, profile.id, buildDirectoryEntry(profile, role));
}
