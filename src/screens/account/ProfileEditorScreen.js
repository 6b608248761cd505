import ProfileForm from '../../components/account/ProfileForm.js';
import FormLoadingScreen from '../../components/forms/FormLoadingScreen.js';
import { useProfile } from '../../hooks/useProfile.js';

const TITLE = 'Edit profile';

export default function ProfileEditorScreen() {
  const profileResult = useProfile();
  if (profileResult.data) return <ProfileForm title={TITLE} profile={profileResult.data} />;

  return <FormLoadingScreen title={TITLE} queryResult={profileResult} />;
}
