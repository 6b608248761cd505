import { EventEmitter } from 'node:events';

/** The phone's APIs as Jest mocks, plus `setIsOnline` and `receiveUrl` for the test to call. */
export function createFakeDevice({ path, isOnline = true } = {}) {
  const emitter = new EventEmitter();
  const createAppUrl = (urlPath) => `milepost://${urlPath}`;

  function subscribeToEvent(eventName, listener) {
    emitter.on(eventName, listener);
    return () => emitter.off(eventName, listener);
  }

  return {
    createAppUrl,
    getInitialUrl: async () => (path ? createAppUrl(path) : null),
    subscribeToUrls: (onUrl) => subscribeToEvent('url', onUrl),
    subscribeToConnectivity(onChange) {
      onChange(isOnline);
      return subscribeToEvent('connectivity', onChange);
    },
    lockPhoneOrientation: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    copyText: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    setIsOnline: (value) => emitter.emit('connectivity', value),
    receiveUrl: (urlPath) => emitter.emit('url', createAppUrl(urlPath)),
  };
}
