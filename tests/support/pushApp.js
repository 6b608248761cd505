import { waitFor } from '@testing-library/react-native';
import { createFakePushGateway } from '../../dev/fakePushGateway.js';
import { renderApp } from './app.js';
import { createFakeStorage } from './fakeStorage.js';

/** Renders the app on a phone that allows notifications, unless `gatewayOptions` say otherwise. */
export function renderAppWithPush(user, { path = 'account', ...gatewayOptions } = {}) {
  const storage = createFakeStorage();
  const pushGateway = createFakePushGateway(
    { ...user, storage },
    { permission: 'granted', ...gatewayOptions },
  );
  return renderApp(user, { path, storage, pushGateway });
}

export function waitForRegistration({ pushGateway }, { userId }) {
  return waitFor(() => expect(pushGateway.state.registeredUserIds).toContain(userId));
}
