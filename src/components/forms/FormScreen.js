import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConfirmation } from '../../hooks/useConfirmation.js';
import { useContentInsets } from '../../hooks/useContentInsets.js';
import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import { SPACING, TAB_BAR_HEIGHT } from '../../theme/metrics.js';
import ButtonBar from '../common/ButtonBar.js';
import IconButton from '../common/IconButton.js';
import Screen from '../common/Screen.js';
import DiscardGuard from './DiscardGuard.js';
import Form from './Form.js';
import FormError from './FormError.js';
import SubmitButton from './SubmitButton.js';

// Keeps the focused field and its error above the button bar.
const FOCUSED_FIELD_OFFSET = 120;

/**
 * A Form that fills a screen, with Save above the keyboard and a prompt before edits are discarded.
 * `onSubmit` closes the screen. `deletion` is `{ label, title, message, onConfirm }`.
 */
export default function FormScreen({
  title,
  subtitle,
  actions,
  submitLabel = 'Save',
  submitVariant,
  deletion,
  onSubmit,
  children,
  ...formProps
}) {
  const navigation = useNavigation();
  const contentInsets = useContentInsets();
  const { bottom } = useSafeAreaInsets();
  const { hasTabBar, goBack } = useScreenFrame();
  // The keyboard covers whatever is below the button bar, so the bar rises by that much less.
  const heightBelowButtons = bottom + (hasTabBar ? TAB_BAR_HEIGHT : 0);
  const requestConfirmation = useConfirmation();
  const isSavingRef = useRef(false);

  async function runWithoutGuard(operation) {
    isSavingRef.current = true;
    try {
      await operation();
    } finally {
      isSavingRef.current = false;
    }
  }

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: deletion.title,
      message: deletion.message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await runWithoutGuard(deletion.onConfirm);
  }

  const headerActions = (
    <>
      {actions}
      {deletion && (
        <IconButton icon="trash-outline" size={22} label={deletion.label} onPress={handleDelete} />
      )}
      {/* The first screen of a detail pane has no Back button. */}
      {!goBack && <IconButton icon="close" label="Close form" onPress={navigation.goBack} />}
    </>
  );

  return (
    <Form
      {...formProps}
      onSubmit={(values, helpers) => runWithoutGuard(() => onSubmit(values, helpers))}
    >
      {(formik) => (
        <Screen title={title} subtitle={subtitle} actions={headerActions} avoidsKeyboard={false}>
          <DiscardGuard isSavingRef={isSavingRef} />
          <KeyboardAwareScrollView
            bottomOffset={FOCUSED_FIELD_OFFSET}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.fields, contentInsets, subtitle && styles.belowSubtitle]}
          >
            {typeof children === 'function' ? children(formik) : children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: heightBelowButtons }}>
            <ButtonBar notice={<FormError />}>
              <SubmitButton label={submitLabel} variant={submitVariant} />
            </ButtonBar>
          </KeyboardStickyView>
        </Screen>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.gutter },
  belowSubtitle: { paddingTop: SPACING.card },
});
