import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import MenuButton from './MenuButton.js';
import SheetHost from './SheetHost.js';

const ITEMS = [{ label: 'Rename', icon: 'pencil', onPress: () => {} }];

// The test renderer has no host elements, so a test supplies `openingElement`.
async function openSheet(openingElement) {
  render(
    <NavigationContainer>
      <SheetHost>
        <MenuButton title="Channel" items={ITEMS} />
      </SheetHost>
    </NavigationContainer>,
  );
  fireEvent.press(await screen.findByRole('button', { name: 'More actions' }), {
    currentTarget: openingElement,
  });
  return screen.findByRole('heading', { name: 'Channel' });
}

function getFocusedElement() {
  return AccessibilityInfo.sendAccessibilityEvent.mock.lastCall?.[0];
}

beforeEach(() => jest.clearAllMocks());

test('the title takes the screen reader’s focus once the sheet has opened', async () => {
  const title = await openSheet();
  const titleElement = Object.assign(title.parent.instance, { isConnected: true });

  fireEvent(title, 'change', 0);

  expect(getFocusedElement()).toBe(titleElement);
});

test('an open sheet hides the screen from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'More actions' })).not.toBeOnTheScreen();
});

test('closing returns the screen reader’s focus to the opening control', async () => {
  const openingElement = { isConnected: true };
  await openSheet(openingElement);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  await waitFor(() => expect(getFocusedElement()).toBe(openingElement));
});

test('VoiceOver’s escape gesture closes the sheet', async () => {
  const title = await openSheet();

  fireEvent(title, 'accessibilityEscape');

  expect(screen.queryByRole('heading', { name: 'Channel' })).not.toBeOnTheScreen();
});
