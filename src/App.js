import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import AppShell from './components/common/AppShell.js';
import { ServicesContext } from './hooks/useServices.js';
import { SessionContext } from './hooks/useSession.js';
import AppNavigation from './navigation/AppNavigation.js';
import { createAppStore } from './store/index.js';
import { startRuntime } from './store/runtime.js';
import { FONT_ASSETS } from './theme/fontAssets.js';

/** `services` is everything outside the app's own code; each entry point passes its own. */
export default function App({ services }) {
  const [store] = useState(createAppStore);
  // Undefined until the stored sign-in has been read; null when signed out.
  const [session, setSession] = useState();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    services.device.lockPhoneOrientation();
    return startRuntime({ services, store, onSessionChange: setSession });
  }, [services, store]);

  // The native splash screen stays up until the first view is rendered.
  if (session === undefined || !(areFontsLoaded || fontError)) return null;

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <SessionContext value={session}>
          <AppShell>
            <AppNavigation />
          </AppShell>
        </SessionContext>
      </StoreProvider>
    </ServicesContext>
  );
}
