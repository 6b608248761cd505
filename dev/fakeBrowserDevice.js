function subscribeToConnectivity(onChange) {
  const controller = new AbortController();
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => onChange(eventName === 'online'), {
      signal: controller.signal,
    });
  }
  // The emulators are on this machine, so they are reachable even if navigator.onLine is false.
  onChange(true);
  return () => controller.abort();
}

/** Replaces the phone APIs that the browser preview lacks. */
export function createFakeBrowserDevice(device) {
  return {
    ...device,
    subscribeToConnectivity,
    lockPhoneOrientation: async () => {},
    shareText: async (message) => window.alert(`Share sheet:\n\n${message}`),
    openSettings: async () => window.alert('On a phone, this opens Settings.'),
  };
}
