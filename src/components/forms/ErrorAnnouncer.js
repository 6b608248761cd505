import { useFormikContext } from 'formik';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';

/** Speaks a form's field errors after each submit, as one message: each would interrupt the last. */
export default function ErrorAnnouncer() {
  const { errors, isSubmitting, submitCount } = useFormikContext();
  useAnnouncement(submitCount > 0 && !isSubmitting && Object.values(errors).join(' '), submitCount);
  return null;
}
