import { useProfile } from '../../hooks/useProfile.js';
import QueryBoundary from '../common/QueryBoundary.js';
import SectionHeader from '../common/SectionHeader.js';
import Skeleton from '../common/Skeleton.js';
import SkeletonCard from '../common/SkeletonCard.js';
import FocusSettings from '../push/FocusSettings.js';
import NotificationSettings from '../push/NotificationSettings.js';
import ProfileCard from './ProfileCard.js';

const SKELETON = (
  <Skeleton>
    <SkeletonCard height={102} />
    <SkeletonCard height={174} />
    <SkeletonCard height={64} />
  </Skeleton>
);

/** The part of the Account screen that needs the profile. Signing out works without it. */
export default function ProfileSettings() {
  const profileResult = useProfile();

  // A new account has no profile until the session has created it.
  if (profileResult.status === 'missing') return SKELETON;
  return (
    <QueryBoundary queryResult={profileResult} skeleton={SKELETON}>
      {(profile) => (
        <>
          <ProfileCard profile={profile} />
          <SectionHeader title="Focus and notifications" />
          <FocusSettings profile={profile} />
          <NotificationSettings />
        </>
      )}
    </QueryBoundary>
  );
}
