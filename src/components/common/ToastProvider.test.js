import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useToast } from '../../hooks/useToast.js';
import BottomBar from './BottomBar.js';
import Button from './Button.js';
import ToastProvider from './ToastProvider.js';

function ShowButton({ toast }) {
  const showToast = useToast();
  return <Button label="Show" onPress={() => showToast({ message: 'Copied', ...toast })} />;
}

function TestScreen({ toast, hasBar }) {
  return (
    <ToastProvider>
      <ShowButton toast={toast} />
      <NavigationContainer>{hasBar && <BottomBar />}</NavigationContainer>
    </ToastProvider>
  );
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

function setBarHeight(height) {
  fireEvent(screen.getByTestId('bottom-bar'), 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

test('a repeated toast is announced each time', async () => {
  render(<TestScreen />);

  await pressButton('Show');
  await pressButton('Show');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Copied'], ['Copied']]);
});

test('a result closes after 3 seconds', async () => {
  render(<TestScreen />);
  await pressButton('Show');

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('an action can still be pressed after 6 seconds', async () => {
  const onAction = jest.fn();
  render(<TestScreen toast={{ actionLabel: 'Undo', onAction }} />);
  await pressButton('Show');
  act(() => jest.advanceTimersByTime(6000));

  await pressButton('Undo');

  expect(onAction).toHaveBeenCalledTimes(1);
});

test('a toast is shown above a bottom bar', async () => {
  render(<TestScreen hasBar />);
  setBarHeight(140);

  await pressButton('Show');

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 150 });
});

test('a toast moves down when the bar unmounts', async () => {
  render(<TestScreen hasBar />);
  setBarHeight(140);
  await pressButton('Show');

  screen.rerender(<TestScreen />);

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 10 });
});
