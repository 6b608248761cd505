import { useFormikContext } from 'formik';
import { useEffect } from 'react';
import { pickChangedFields, pickFields } from '../../../domain/collections.js';

/**
 * Copies each change of `storedFields` into the form's values and initial values, unless the user
 * has edited that field. `onSync` receives the copied fields.
 */
export default function LiveFieldSync({ storedFields, onSync }) {
  const formik = useFormikContext();

  useEffect(() => {
    const { initialValues, values, touched, status, submitCount } = formik;
    const editedFields = pickChangedFields(initialValues, values);
    const uneditedFieldNames = Object.keys(values).filter((name) => !(name in editedFields));
    const changedFields = pickChangedFields(
      initialValues,
      pickFields(storedFields, uneditedFieldNames),
    );
    if (Object.keys(changedFields).length === 0) return;

    // Only resetForm replaces the initial values. It drops the edits, which setValues restores.
    formik.resetForm({
      values: { ...initialValues, ...changedFields },
      touched,
      status,
      submitCount,
    });
    formik.setValues({ ...values, ...changedFields });
    onSync(changedFields);
  }, [formik, onSync, storedFields]);

  return null;
}
