import ProfileForm from '../../components/account/ProfileForm.js';
import QueryBoundary from '../../components/common/QueryBoundary.js';
import Screen from '../../components/common/Screen.js';
import FormSkeleton from '../../components/forms/FormSkeleton.js';
import { useProfile } from '../../hooks/useProfile.js';

const TITLE = 'Edit profile';

export default function ProfileEditorScreen() {
  const profileResult = useProfile();
  if (profileResult.data) return <ProfileForm title={TITLE} profile={profileResult.data} />;

  return (
    <Screen title={TITLE}>
      <QueryBoundary queryResult={profileResult} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
