import { useFormikContext } from 'formik';
import Button from '../common/Button.js';
import { useSubmitForm } from './useSubmitForm.js';

export default function SubmitButton(buttonProps) {
  const { isSubmitting } = useFormikContext();
  const submitForm = useSubmitForm();
  return <Button isLoading={isSubmitting} onPress={submitForm} {...buttonProps} />;
}
