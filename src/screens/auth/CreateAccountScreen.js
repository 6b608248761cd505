import { createAccountSchema, MIN_PASSWORD_LENGTH } from '../../../domain/credentials.js';
import AuthFooter from '../../components/auth/AuthFooter.js';
import AuthLayout from '../../components/auth/AuthLayout.js';
import PlatformSignIn from '../../components/auth/PlatformSignIn.js';
import EmailField from '../../components/forms/EmailField.js';
import Form from '../../components/forms/Form.js';
import FormError from '../../components/forms/FormError.js';
import PasswordField from '../../components/forms/PasswordField.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import TextField from '../../components/forms/TextField.js';
import { useServices } from '../../hooks/useServices.js';

const FIELDS_BY_ERROR_CODE = {
  'auth/email-already-in-use': 'email',
  'auth/invalid-email': 'email',
  'auth/weak-password': 'password',
};

export default function CreateAccountScreen({ navigation, route }) {
  const { auth } = useServices();
  const message = route.params?.code
    ? 'You’ve been invited to a project. Create an account or sign in to join it.'
    : 'Start a project, or join your team’s with an invite code.';

  return (
    <AuthLayout
      title="Create your account"
      message={message}
      onBack={navigation.goBack}
      footer={
        <AuthFooter prompt="Have an account?" actionLabel="Sign in" onAction={navigation.goBack} />
      }
    >
      <Form
        schema={createAccountSchema}
        initialValues={{ displayName: '', email: '', password: '' }}
        fieldsByErrorCode={FIELDS_BY_ERROR_CODE}
        onSubmit={auth.createAccount}
      >
        <TextField
          name="displayName"
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
          nextFieldName="email"
        />
        <EmailField nextFieldName="password" />
        <PasswordField
          name="password"
          label="Password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          isNew
          submitsForm
        />
        <FormError />
        <SubmitButton label="Create account" />
      </Form>
      <PlatformSignIn />
    </AuthLayout>
  );
}
