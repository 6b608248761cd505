import { useFormikContext } from 'formik';
import { use } from 'react';
import Button from '../common/Button.js';
import { InputRegistryContext } from './inputContexts.js';

export default function SubmitButton(buttonProps) {
  const { isSubmitting, submitForm, validateForm } = useFormikContext();
  const inputsByName = use(InputRegistryContext);

  async function handlePress() {
    const errors = await validateForm();
    // Focusing scrolls the first invalid text field into view.
    const firstInvalidName = [...inputsByName.keys()].find((name) => name in errors);
    inputsByName.get(firstInvalidName)?.focus();
    await submitForm();
  }

  return <Button isLoading={isSubmitting} onPress={handlePress} {...buttonProps} />;
}
