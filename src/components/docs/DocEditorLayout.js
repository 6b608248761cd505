import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import Button from '../common/Button.js';
import ButtonBar from '../common/ButtonBar.js';
import IconButton from '../common/IconButton.js';
import Screen from '../common/Screen.js';
import SubmitButton from '../forms/SubmitButton.js';
import DocContent from './DocContent.js';
import DocFields from './DocFields.js';

/** The editor's screen, inside its Form: the fields or their preview. It reports each change. */
export default function DocEditorLayout({ actions, notice, onChange, children, ...screenProps }) {
  const navigation = useNavigation();
  const hasBackButton = Boolean(useScreenFrame().goBack);
  const { values, isValid, submitCount } = useFormikContext();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const hasVisibleErrors = submitCount > 0 && !isValid;
  // A failed save returns to the fields, where the error is.
  if (isPreviewing && hasVisibleErrors) setIsPreviewing(false);

  const reportChange = useEffectEvent(onChange);
  useEffect(() => {
    reportChange(values);
  }, [values]);

  function togglePreview() {
    Keyboard.dismiss();
    setIsPreviewing(!isPreviewing);
  }

  const headerActions = (
    <>
      {actions}
      {!hasBackButton && (
        <IconButton icon="close" label="Close editor" onPress={navigation.goBack} />
      )}
    </>
  );

  return (
    <Screen {...screenProps} actions={headerActions}>
      {isPreviewing && <DocContent doc={values} />}
      {/* The fields stay mounted, which keeps the caret and the scroll position. */}
      <View style={isPreviewing ? styles.hidden : styles.fields}>
        <DocFields />
      </View>
      <ButtonBar notice={notice}>
        <Button
          label={isPreviewing ? 'Write' : 'Preview'}
          icon={isPreviewing ? 'create-outline' : 'eye-outline'}
          variant="secondary"
          isDisabled={hasVisibleErrors}
          onPress={togglePreview}
        />
        <SubmitButton label="Save" />
      </ButtonBar>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { flex: 1 }, hidden: { display: 'none' } });
