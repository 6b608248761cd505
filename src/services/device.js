import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { addEventListener, createURL, getInitialURL, openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { AppState, Dimensions, Share } from 'react-native';
import { isTimezone } from '../../domain/calendar.js';
import { TABLET_MIN_WIDTH } from '../theme/metrics.js';

function subscribeToConnectivity(onChange) {
  // isConnected is null while unknown. Reachability is ignored: a local server works without it.
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );
  // iOS reports no change that happens in the background.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') NetInfo.refresh();
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}

function subscribeToUrls(onUrl) {
  const subscription = addEventListener('url', ({ url }) => onUrl(url));
  return () => subscription.remove();
}

async function lockPhoneOrientation() {
  const { width, height } = Dimensions.get('screen');
  if (Math.min(width, height) < TABLET_MIN_WIDTH) {
    await lockAsync(OrientationLock.PORTRAIT_UP);
  }
}

export function createDeviceServices() {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const { timeZone } = getCalendars()[0];

  return {
    storage: AsyncStorage,
    clock: { getCurrentTime: () => new Date() },
    locale: getLocales()[0].languageTag,
    timezone: isTimezone(timeZone) ? timeZone : 'UTC',
    device: {
      subscribeToConnectivity,
      subscribeToUrls,
      lockPhoneOrientation,
      openSettings,
      getInitialUrl: getInitialURL,
      createAppUrl: (path) => createURL(path),
      openUrl: (url) => openURL(url),
      copyText: (text) => setStringAsync(text),
      shareText: (message) => Share.share({ message }),
    },
  };
}
