import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '../../../domain/credentials.js';
import FormScreen from '../../components/forms/FormScreen.js';
import PasswordField from '../../components/forms/PasswordField.js';
import { useAssertOnline } from '../../hooks/useOnlineAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useToast } from '../../hooks/useToast.js';

const FIELDS_BY_ERROR_CODE = { 'auth/weak-password': 'newPassword' };

export default function ChangePasswordScreen({ navigation }) {
  const { auth } = useServices();
  const assertOnline = useAssertOnline();
  const showToast = useToast();

  async function handleSubmit(passwords) {
    assertOnline();
    await auth.changePassword(passwords);
    navigation.goBack();
    showToast({ message: 'Password changed' });
  }

  return (
    <FormScreen
      title="Change password"
      schema={passwordChangeSchema}
      initialValues={{ currentPassword: '', newPassword: '' }}
      fieldsByErrorCode={FIELDS_BY_ERROR_CODE}
      onSubmit={handleSubmit}
    >
      <PasswordField
        name="currentPassword"
        label="Current password"
        nextFieldName="newPassword"
        autoFocus
      />
      <PasswordField
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Signs out your other devices.`}
        isNew
        submitsForm
      />
    </FormScreen>
  );
}
