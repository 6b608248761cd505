import { StyleSheet } from 'react-native';
import { inviteCodeSchema } from '../../../domain/invites.js';
import AppText from '../../components/common/AppText.js';
import FormScreen from '../../components/forms/FormScreen.js';
import TextField from '../../components/forms/TextField.js';
import { useCallFunction } from '../../hooks/useOnlineAction.js';
import { useSwitchProject } from '../../hooks/useSwitchProject.js';
import { FONTS } from '../../theme/typography.js';

export default function JoinProjectScreen({ route }) {
  const callFunction = useCallFunction();
  const switchProject = useSwitchProject();
  const linkedCode = route.params?.code ?? '';

  async function handleSubmit({ code }) {
    const { projectId } = await callFunction('redeemInvite', { code });
    await switchProject(projectId);
  }

  return (
    <FormScreen
      key={linkedCode}
      title="Join a project"
      submitLabel="Join project"
      schema={inviteCodeSchema}
      initialValues={{ code: linkedCode }}
      onSubmit={handleSubmit}
    >
      <AppText color="textSecondary">
        Enter the code that a manager of the project shared with you.
      </AppText>
      <TextField
        name="code"
        label="Invite code"
        hint="8 letters and digits, in upper or lower case."
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!linkedCode}
        submitsForm
        style={styles.code}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.semibold, fontSize: 22, letterSpacing: 4 },
});
