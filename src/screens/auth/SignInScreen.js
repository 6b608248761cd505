import { signInSchema } from '../../../domain/credentials.js';
import AuthFooter from '../../components/auth/AuthFooter.js';
import AuthLayout from '../../components/auth/AuthLayout.js';
import PlatformSignIn from '../../components/auth/PlatformSignIn.js';
import TextButton from '../../components/common/TextButton.js';
import EmailField from '../../components/forms/EmailField.js';
import Form from '../../components/forms/Form.js';
import FormError from '../../components/forms/FormError.js';
import PasswordField from '../../components/forms/PasswordField.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import { useServices } from '../../hooks/useServices.js';

const FIELDS_BY_ERROR_CODE = {
  'auth/invalid-credential': 'password',
  'auth/user-not-found': 'password',
  'auth/wrong-password': 'password',
};

export default function SignInScreen({ navigation }) {
  const { auth } = useServices();

  return (
    <AuthLayout
      title="Sign in to Milepost"
      message="Sprints, budget, builds and your team in one place."
      footer={
        <AuthFooter
          prompt="New here?"
          actionLabel="Create account"
          onAction={() => navigation.navigate('CreateAccount')}
        />
      }
    >
      <Form
        schema={signInSchema}
        initialValues={{ email: '', password: '' }}
        fieldsByErrorCode={FIELDS_BY_ERROR_CODE}
        onSubmit={auth.signIn}
      >
        {({ values }) => (
          <>
            <EmailField nextFieldName="password" />
            <PasswordField
              name="password"
              label="Password"
              submitsForm
              labelAction={
                <TextButton
                  label="Forgot password"
                  onPress={() => navigation.navigate('ForgotPassword', { email: values.email })}
                />
              }
            />
            <FormError />
            <SubmitButton label="Sign in" />
          </>
        )}
      </Form>
      <PlatformSignIn />
    </AuthLayout>
  );
}
