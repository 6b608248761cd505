import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useConfirmation } from '../../hooks/useConfirmation.js';
import Button from './Button.js';
import ConfirmationProvider from './ConfirmationProvider.js';

const CONFIRMATION = {
  title: 'Delete this risk?',
  message: 'It is final.',
  confirmLabel: 'Delete',
};
// The test renderer has no host elements.
const OPENING_ELEMENT = { isConnected: true };

function OpenButton({ onResult }) {
  const requestConfirmation = useConfirmation();
  return <Button label="Open" onPress={() => requestConfirmation(CONFIRMATION).then(onResult)} />;
}

function openDialog() {
  const onResult = jest.fn();
  render(<OpenButton onResult={onResult} />, { wrapper: ConfirmationProvider });
  fireEvent.press(screen.getByRole('button', { name: 'Open' }), { currentTarget: OPENING_ELEMENT });
  return onResult;
}

test('closing returns the screen reader’s focus to the opening control', async () => {
  openDialog();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  await waitFor(() =>
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(OPENING_ELEMENT, 'focus'),
  );
});

test('the confirm button resolves the request with true', async () => {
  const onResult = openDialog();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(true));
});

test.each([
  ['Android back', 'requestClose'],
  ['VoiceOver’s escape gesture', 'accessibilityEscape'],
])('%s resolves the request with false', async (description, eventName) => {
  const onResult = openDialog();

  fireEvent(screen.getByRole('heading', { name: 'Delete this risk?' }), eventName);

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(false));
});
