import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createFakeIdentityProvider } from '../../dev/fakeIdentityProvider.js';
import { createFakePushGateway } from '../../dev/fakePushGateway.js';
import App from '../../src/App.js';
import { ROUTES } from '../../src/navigation/routes/index.js';
import { TEST_TIMEZONE } from './clients.js';
import { createFakeDevice } from './fakeDevice.js';
import { createFakeFileService } from './fakeFileService.js';
import { createFakeImagePicker } from './fakeImagePicker.js';
import { createFakeStorage } from './fakeStorage.js';

// Compiling a screen during a test can block for long enough that Firestore goes offline.
ROUTES.forEach((route) => route.getComponent());

export const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  tabletPortrait: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
};

export function setWindowSize(size) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

/**
 * Renders the whole app on `client`'s connection, opened by the deep link `path`, and returns its
 * services. Other options replace services.
 */
export function renderApp(
  client,
  { path, isOnline, windowSize = WINDOW_SIZES.phone, ...serviceOverrides } = {},
) {
  const coreServices = {
    ...client,
    storage: createFakeStorage(),
    clock: { getCurrentTime: () => new Date() },
    locale: 'en-US',
    timezone: TEST_TIMEZONE,
    device: createFakeDevice({ path, isOnline }),
    ...serviceOverrides,
  };
  const services = {
    files: createFakeFileService(),
    identityProvider: createFakeIdentityProvider(),
    imagePicker: createFakeImagePicker(),
    pushGateway: createFakePushGateway(coreServices),
    ...coreServices,
  };
  setWindowSize(windowSize);
  render(<App services={services} />);
  return services;
}

/** Ends the app and starts it again with the same sign-in and device storage. */
export async function restartApp({ auth, database, callFunction, functionsUrl, storage }, options) {
  await screen.unmountAsync();
  return renderApp({ auth, database, callFunction, functionsUrl }, { storage, ...options });
}

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressDialogButton(name) {
  const dialog = await screen.findByTestId('confirmation-dialog');
  await userEvent.press(within(dialog).getByRole('button', { name }));
}

export function openTab(label) {
  return pressControl('tab', new RegExp(`^${label}`));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function waitForTextRemoval(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
