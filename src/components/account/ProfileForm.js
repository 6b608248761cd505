import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { pickChangedFields, pickFields } from '../../../domain/collections.js';
import { MAX_BIO_LENGTH, profileSchema } from '../../../domain/profile.js';
import { useAssertOnline } from '../../hooks/useOnlineAction.js';
import { useServices } from '../../hooks/useServices.js';
import { commitProfileEdit } from '../../services/profile.js';
import Notice from '../common/Notice.js';
import FormScreen from '../forms/FormScreen.js';
import TextField from '../forms/TextField.js';
import TimezoneField from '../forms/TimezoneField.js';
import AvatarField from './AvatarField.js';

export default function ProfileForm({ title, profile }) {
  const navigation = useNavigation();
  const services = useServices();
  const assertOnline = useAssertOnline();
  const [initialValues] = useState(() => pickFields(profile, Object.keys(profileSchema.fields)));

  async function handleSubmit(values) {
    assertOnline();
    await commitProfileEdit(services, profile.id, pickChangedFields(initialValues, values));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      schema={profileSchema}
      initialValues={initialValues}
      onSubmit={handleSubmit}
    >
      <AvatarField />
      <TextField
        name="displayName"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        nextFieldName="jobTitle"
      />
      <TextField
        name="jobTitle"
        label="Title"
        placeholder="Optional"
        autoComplete="organization-title"
        nextFieldName="phone"
      />
      <TextField
        name="phone"
        label="Phone"
        placeholder="Optional"
        inputMode="tel"
        autoComplete="tel"
        nextFieldName="bio"
      />
      <TextField
        name="bio"
        label="Bio"
        placeholder="What can teammates ask you about?"
        hint={`Up to ${MAX_BIO_LENGTH} characters.`}
        multiline
      />
      <TimezoneField hint="Sets your local time and quiet hours." />
      <Notice icon="lock-closed-outline" message="Only people in your projects see your profile." />
    </FormScreen>
  );
}
