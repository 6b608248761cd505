import { useState } from 'react';
import { object } from 'yup';
import { successorIdsSchema } from '../../../domain/accountDeletion.js';
import { currentPasswordSchema } from '../../../domain/credentials.js';
import {
  APPLE_PROVIDER_ID,
  GOOGLE_PROVIDER_ID,
  PASSWORD_PROVIDER_ID,
} from '../../../domain/identityProviders.js';
import SuccessorField from '../../components/account/SuccessorField.js';
import AppText from '../../components/common/AppText.js';
import Notice from '../../components/common/Notice.js';
import SectionHeader from '../../components/common/SectionHeader.js';
import FormLoadingScreen from '../../components/forms/FormLoadingScreen.js';
import FormScreen from '../../components/forms/FormScreen.js';
import PasswordField from '../../components/forms/PasswordField.js';
import { ACCOUNT_DELETION_SUMMARY } from '../../config/accountDeletion.js';
import { PROVIDER_DETAILS } from '../../config/identityProviders.js';
import { useDeleteAccount } from '../../hooks/useDeleteAccount.js';
import { useAssertOnline } from '../../hooks/useOnlineAction.js';
import { useProviderIds } from '../../hooks/useProviderIds.js';
import { useServices } from '../../hooks/useServices.js';
import { useSoleManagedProjects } from '../../hooks/useSoleManagedProjects.js';
import { reauthenticateWithProvider } from '../../services/platformSignIn.js';

const TITLE = 'Before you go';
// Apple is first, because the server needs a fresh grant from it to revoke.
const PROVIDER_PRECEDENCE = [APPLE_PROVIDER_ID, GOOGLE_PROVIDER_ID];
const PROVIDER_FORM_SCHEMA = object({ successorIds: successorIdsSchema });
const PASSWORD_FORM_SCHEMA = PROVIDER_FORM_SCHEMA.shape({ currentPassword: currentPasswordSchema });

// A project with no other member can only be deleted. The others start with no choice.
function createInitialValues(projects) {
  const entries = projects.map(({ id, otherMembers }) => [id, otherMembers.length > 0 ? '' : null]);
  return { successorIds: Object.fromEntries(entries), currentPassword: '' };
}

export default function DeleteAccountScreen() {
  const services = useServices();
  const assertOnline = useAssertOnline();
  const deleteAccount = useDeleteAccount();
  const providerIds = useProviderIds();
  const providerId =
    PROVIDER_PRECEDENCE.find((id) => providerIds.includes(id)) ?? PASSWORD_PROVIDER_ID;
  const usesPassword = providerId === PASSWORD_PROVIDER_ID;

  // The form stays once shown, because the deletion makes the query fail before its reply arrives.
  const projectsResult = useSoleManagedProjects();
  const projects = projectsResult.data ?? [];
  const [initialValues, setInitialValues] = useState(null);
  if (!initialValues && projectsResult.data) setInitialValues(createInitialValues(projects));

  async function handleSubmit({ successorIds, currentPassword }) {
    assertOnline();
    if (usesPassword) {
      await services.auth.reauthenticateWithPassword(currentPassword);
      await deleteAccount({ successorIds });
      return;
    }
    const grant = await reauthenticateWithProvider(services, providerId);
    const appleGrant = providerId === APPLE_PROVIDER_ID ? grant : null;
    if (grant) await deleteAccount({ successorIds, appleGrant });
  }

  if (!initialValues) {
    return <FormLoadingScreen title={TITLE} queryResult={projectsResult} />;
  }
  return (
    <FormScreen
      title={TITLE}
      submitLabel="Delete my account"
      submitVariant="danger"
      schema={usesPassword ? PASSWORD_FORM_SCHEMA : PROVIDER_FORM_SCHEMA}
      initialValues={initialValues}
      onSubmit={handleSubmit}
    >
      <Notice tone="warning" icon="warning-outline" message={ACCOUNT_DELETION_SUMMARY} />
      {projects.length > 0 && <SectionHeader title="Projects that only you manage" />}
      {projects.map((project) => (
        <SuccessorField key={project.id} project={project} />
      ))}
      <SectionHeader title="Confirm that it’s you" />
      {usesPassword ? (
        <PasswordField name="currentPassword" label="Current password" />
      ) : (
        <AppText color="textSecondary">
          {PROVIDER_DETAILS[providerId].label} will ask you to sign in once more.
        </AppText>
      )}
    </FormScreen>
  );
}
