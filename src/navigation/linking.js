import { AUTHORIZATION_RETURN_URL } from '../../domain/identityProviders.js';
import { AUTH_ROUTES } from './routes/auth.js';
import { ROUTES_BY_TAB } from './routes/index.js';
import { TABS } from './tabs.js';

function mapPathsByName(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

const SIGNED_OUT_CONFIG = { initialRouteName: 'SignIn', screens: mapPathsByName(AUTH_ROUTES) };

const SIGNED_IN_CONFIG = {
  screens: Object.fromEntries(
    TABS.map(({ name, rootRouteName }) => [
      name,
      { initialRouteName: rootRouteName, screens: mapPathsByName(ROUTES_BY_TAB[name]) },
    ]),
  ),
};

/** Returns React Navigation's `linking` options. A link opened while signed out opens after sign-in. */
export function createLinkingOptions(device) {
  // In Expo Go, only a non-empty path yields the `/--/` separator that every link contains.
  const prefixes = [device.createAppUrl('/')];
  let pendingUrl = device.getInitialUrl();

  function takePendingUrl() {
    const url = pendingUrl;
    pendingUrl = null;
    return url;
  }

  function subscribeWhileSignedOut(onUrl) {
    return device.subscribeToUrls((url) => {
      // On Android a sign-in provider's redirect also arrives as a link.
      if (url.startsWith(AUTHORIZATION_RETURN_URL)) return;
      pendingUrl = url;
      onUrl(url);
    });
  }

  return {
    signedOut: {
      prefixes,
      config: SIGNED_OUT_CONFIG,
      getInitialURL: () => pendingUrl,
      subscribe: subscribeWhileSignedOut,
    },
    signedIn: {
      prefixes,
      config: SIGNED_IN_CONFIG,
      getInitialURL: takePendingUrl,
      subscribe: device.subscribeToUrls,
    },
  };
}
