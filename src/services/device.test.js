import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';
import { createDeviceServices } from './device.js';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/Lisbon' }],
  getLocales: () => [{ languageTag: 'en-US' }],
}));

function setScreenSize(width, height) {
  const metrics = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

describe('lockPhoneOrientation', () => {
  beforeEach(() => lockAsync.mockClear());

  test('locks a phone that starts in landscape to portrait', async () => {
    setScreenSize(844, 390);

    await createDeviceServices().device.lockPhoneOrientation();

    expect(lockAsync).toHaveBeenCalledWith(OrientationLock.PORTRAIT_UP);
  });

  test('does not lock a tablet', async () => {
    setScreenSize(600, 960);

    await createDeviceServices().device.lockPhoneOrientation();

    expect(lockAsync).not.toHaveBeenCalled();
  });
});
