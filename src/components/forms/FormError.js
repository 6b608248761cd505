import { useFormikContext } from 'formik';
import Notice from '../common/Notice.js';

export default function FormError() {
  const { errorMessage } = useFormikContext().status;
  return errorMessage ? <Notice tone="danger" message={errorMessage} /> : null;
}
