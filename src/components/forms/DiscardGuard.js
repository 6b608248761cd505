import { useFormikContext } from 'formik';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';

export default function DiscardGuard({ isSavingRef }) {
  useDiscardGuard(useFormikContext().dirty, isSavingRef);
  return null;
}
