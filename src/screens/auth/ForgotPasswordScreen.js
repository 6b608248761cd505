import { useState } from 'react';
import { passwordResetSchema } from '../../../domain/credentials.js';
import AuthLayout from '../../components/auth/AuthLayout.js';
import Button from '../../components/common/Button.js';
import EmailField from '../../components/forms/EmailField.js';
import Form from '../../components/forms/Form.js';
import FormError from '../../components/forms/FormError.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useServices } from '../../hooks/useServices.js';

export default function ForgotPasswordScreen({ navigation, route }) {
  const { auth } = useServices();
  const [recipientEmail, setRecipientEmail] = useState(null);
  useAnnouncement(recipientEmail && 'Check your inbox');

  async function handleSubmit({ email }) {
    await auth.sendPasswordReset(email);
    setRecipientEmail(email);
  }

  if (recipientEmail) {
    return (
      <AuthLayout
        title="Check your inbox"
        message={`If ${recipientEmail} has an account, a link to choose a new password is on its way.`}
        onBack={navigation.goBack}
      >
        <Button label="Back to sign in" onPress={navigation.goBack} />
        <Button
          label="Use another e-mail"
          variant="secondary"
          onPress={() => setRecipientEmail(null)}
        />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout
      title="Reset your password"
      message="We’ll e-mail you a link to choose a new one."
      onBack={navigation.goBack}
    >
      <Form
        schema={passwordResetSchema}
        initialValues={{ email: route.params?.email ?? '' }}
        onSubmit={handleSubmit}
      >
        <EmailField submitsForm />
        <FormError />
        <SubmitButton label="Send reset link" />
      </Form>
    </AuthLayout>
  );
}
