import { Image } from 'expo-image';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { buildMemberQuery } from '../../services/queries/members.js';

/** Loads the thumbnail that the member directory omits. */
export default function MemberPhoto({ member: { projectId, userId }, ...imageProps }) {
  const membership = useLiveQuery(buildMemberQuery(projectId, userId)).data;
  if (!membership?.avatarThumbnailUrl) return null;
  return <Image source={membership.avatarThumbnailUrl} {...imageProps} />;
}
