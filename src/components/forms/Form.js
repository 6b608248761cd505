import { Formik, yupToFormErrors } from 'formik';
import { useState } from 'react';
import { pickFields } from '../../../domain/collections.js';
import { getErrorMessage } from '../../config/errorMessages.js';
import ErrorAnnouncer from './ErrorAnnouncer.js';
import { InputRegistryContext } from './inputContexts.js';

/**
 * Formik with a schema from domain/. `onSubmit` receives the values as the schema casts them. If it
 * throws, the form stays filled: field errors go to their fields, any other error to `status.errorMessage`.
 */
export default function Form({
  schema,
  validationContext,
  initialValues,
  fieldsByErrorCode = {},
  onSubmit,
  children,
}) {
  const [inputsByName] = useState(() => new Map());

  function validateValues(values) {
    try {
      schema.validateSync(values, { abortEarly: false, context: validationContext });
      return {};
    } catch (error) {
      return yupToFormErrors(error);
    }
  }

  async function handleSubmit(values, helpers) {
    helpers.setStatus({});
    try {
      await onSubmit(schema.cast(values, { context: validationContext }), helpers);
    } catch (error) {
      const fieldName = fieldsByErrorCode[error.code];
      const fieldErrors = fieldName
        ? { [fieldName]: getErrorMessage(error) }
        : pickFields(error.details?.fieldErrors ?? {}, Object.keys(values));
      helpers.setErrors(fieldErrors);
      if (Object.keys(fieldErrors).length === 0) {
        helpers.setStatus({ errorMessage: getErrorMessage(error) });
      }
    }
  }

  return (
    <InputRegistryContext value={inputsByName}>
      <Formik
        initialValues={initialValues}
        initialStatus={{}}
        validate={validateValues}
        validateOnBlur={false}
        onSubmit={handleSubmit}
      >
        {(formik) => (
          <>
            <ErrorAnnouncer />
            {typeof children === 'function' ? children(formik) : children}
          </>
        )}
      </Formik>
    </InputRegistryContext>
  );
}
