import { inviteCodeSchema } from '../../../domain/invites.js';
import AppText from '../../components/common/AppText.js';
import FormScreen from '../../components/forms/FormScreen.js';
import InviteCodeField from '../../components/projects/InviteCodeField.js';
import { useCallFunction } from '../../hooks/useOnlineAction.js';
import { useSwitchProject } from '../../hooks/useSwitchProject.js';
import { retryWhileProfileMissing } from '../../utils/profileRetry.js';

const FIELDS_BY_ERROR_CODE = {
  'invite-expired': 'code',
  'invite-not-found': 'code',
  'invite-used': 'code',
};

export default function JoinProjectScreen({ route }) {
  const callFunction = useCallFunction();
  const switchProject = useSwitchProject();
  const linkedCode = route.params?.code ?? '';

  async function handleSubmit({ code }) {
    const { projectId } = await retryWhileProfileMissing(() =>
      callFunction('redeemInvite', { code }),
    );
    await switchProject(projectId);
  }

  return (
    <FormScreen
      key={linkedCode}
      title="Join a project"
      submitLabel="Join project"
      schema={inviteCodeSchema}
      initialValues={{ code: linkedCode }}
      fieldsByErrorCode={FIELDS_BY_ERROR_CODE}
      onSubmit={handleSubmit}
    >
      <AppText color="textSecondary">
        {linkedCode
          ? 'You’ve been invited to a project. Its members will see your profile.'
          : 'Enter the code that a manager of the project shared with you.'}
      </AppText>
      <InviteCodeField autoFocus={!linkedCode} />
    </FormScreen>
  );
}
