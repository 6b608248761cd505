import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmationContext } from '../../hooks/useConfirmation.js';
import ConfirmationDialog from './ConfirmationDialog.js';

export default function ConfirmationProvider({ children }) {
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ options, resolve }));
  }, []);

  function resolveRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmationDialog
          {...request.options}
          onConfirm={() => resolveRequest(true)}
          onCancel={() => resolveRequest(false)}
        />
      )}
    </ConfirmationContext>
  );
}
