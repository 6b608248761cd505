import { useState } from 'react';
import { usePermission } from '../../hooks/useCurrentProject.js';
import RoleRestrictedScreen from '../common/RoleRestrictedScreen.js';
import ImportReview from './ImportReview.js';
import ImportSourceForm from './ImportSourceForm.js';

/** `importer` is one of those in src/config/imports.js. */
export default function ImportFlow({ importer }) {
  const canImport = usePermission('import.run');
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState(null);

  function handlePaste(text) {
    setPastedText(text);
    setSource({ name: 'Pasted rows', text });
  }

  if (!canImport) return <RoleRestrictedScreen title={importer.title} />;
  if (source) {
    return <ImportReview importer={importer} source={source} onCancel={() => setSource(null)} />;
  }
  return (
    <ImportSourceForm
      importer={importer}
      pastedText={pastedText}
      onPaste={handlePaste}
      onPickFile={setSource}
    />
  );
}
