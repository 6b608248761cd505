import { isDeepStrictEqual } from 'node:util';
import { buildDirectoryEntry } from '../../../domain/memberDirectory.js';
import { writeDirectoryEntry } from '../members/memberDirectory.js';
import { buildUserMembershipsQuery, pickPublicProfile } from '../members/memberships.js';
import { copyProfileToDirectConversations } from '../messages/participantProfiles.js';

async function copyProfileToMemberships(database, userId) {
  const memberships = await buildUserMembershipsQuery(database, userId).select().get();
  const membershipRefs = memberships.docs.map(({ ref }) => ref);

  // Events arrive unordered, so the copy comes from the stored profile and not from the event.
  await database.runTransaction(async (transaction) => {
    const [profile, ...currentMemberships] = await transaction.getAll(
      database.collection('users').doc(userId),
      ...membershipRefs,
    );
    if (!profile.exists) return;
    for (const membership of currentMemberships.filter(({ exists }) => exists)) {
      transaction.update(membership.ref, pickPublicProfile(profile.data()));
      const entry = buildDirectoryEntry(profile.data(), membership.get('role'));
      writeDirectoryEntry(transaction, membership.ref.parent.parent, userId, entry);
    }
  });
}

/** Only its owner reads a profile, so its public fields are copied to where teammates read them. */
export async function copyPublicProfile({ database }, { params: { userId }, data }) {
  const previousFields = pickPublicProfile(data.before.data());
  if (isDeepStrictEqual(previousFields, pickPublicProfile(data.after.data()))) return;

  await copyProfileToMemberships(database, userId);
  await copyProfileToDirectConversations(database, userId);
}
