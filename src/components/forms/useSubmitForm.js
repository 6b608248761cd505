import { useFormikContext } from 'formik';
import { use } from 'react';
import { InputRegistryContext } from './inputContexts.js';

/** Returns a function that submits the form, for its button and for the keyboard's return key. */
export function useSubmitForm() {
  const { submitForm, validateForm } = useFormikContext();
  const inputsByName = use(InputRegistryContext);

  return async function validateAndSubmit() {
    const errors = await validateForm();
    // Focusing scrolls the first invalid text field into view.
    const firstInvalidName = [...inputsByName.keys()].find((name) => name in errors);
    inputsByName.get(firstInvalidName)?.focus();
    await submitForm();
  };
}
