import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';
import { FILE_TOO_LARGE_MESSAGE } from '../../../domain/csv/problems.js';
import { MAX_IMPORT_BYTES } from '../../../domain/imports.js';
import { useServices } from '../../hooks/useServices.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Card from '../common/Card.js';
import IconBox from '../common/IconBox.js';
import Notice from '../common/Notice.js';
import FormScreen from '../forms/FormScreen.js';
import TextField from '../forms/TextField.js';

const CONTENT_MAX_WIDTH = 400;

const pasteSchema = object({ text: string().required('Paste some rows, or choose a file.') });

export default function ImportSourceForm({ importer, pastedText, onPaste, onPickFile }) {
  const { files } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function pickFile() {
    setErrorMessage(null);
    setIsPicking(true);
    try {
      const file = await files.pickFile();
      if (file?.byteCount > MAX_IMPORT_BYTES) {
        setErrorMessage(FILE_TOO_LARGE_MESSAGE);
      } else if (file) {
        onPickFile({ name: file.name, text: await file.readText() });
      }
    } catch {
      setErrorMessage('This file can’t be opened. Save it on this device and try again.');
    } finally {
      setIsPicking(false);
    }
  }

  return (
    <FormScreen
      title={importer.title}
      schema={pasteSchema}
      initialValues={{ text: pastedText }}
      submitLabel="Preview pasted rows"
      submitVariant="secondary"
      onSubmit={({ text }) => onPaste(text)}
    >
      <Card style={styles.card}>
        <IconBox icon={importer.icon} size={48} />
        <AppText role="heading" variant="header" isCentered>
          {importer.heading}
        </AppText>
        <AppText color="textSecondary" isCentered style={styles.introduction}>
          {importer.introduction}
        </AppText>
        <Button
          label="Choose a file"
          icon="document-outline"
          isLoading={isPicking}
          onPress={pickFile}
          style={styles.button}
        />
        <AppText variant="caption" isCentered>
          Up to 5,000 rows and 10 MB. You’ll see a preview first.
        </AppText>
      </Card>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <TextField
        name="text"
        label="Or paste rows"
        placeholder={importer.example}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 8, paddingTop: 20 },
  introduction: { maxWidth: CONTENT_MAX_WIDTH },
  button: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, marginTop: 8 },
  // A long paste scrolls inside the field.
  input: { maxHeight: 220 },
});
