import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import SheetHost from '../components/common/SheetHost.js';
import PushController from '../components/push/PushController.js';
import { useServices } from '../hooks/useServices.js';
import { useSession } from '../hooks/useSession.js';
import { useTheme } from '../theme/theme.js';
import AuthStack from './AuthStack.js';
import { createLinkingOptions } from './linking.js';
import MainTabs from './MainTabs.js';

const DOCUMENT_TITLE = { enabled: false };

export default function AppNavigation() {
  const { device } = useServices();
  const session = useSession();
  const { colors, isDark } = useTheme();
  const [linkingOptions] = useState(() => createLinkingOptions(device));
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      key={session?.userId}
      theme={navigationTheme}
      documentTitle={DOCUMENT_TITLE}
      linking={session ? linkingOptions.signedIn : linkingOptions.signedOut}
    >
      <SheetHost>{session ? <MainTabs /> : <AuthStack />}</SheetHost>
      <PushController />
    </NavigationContainer>
  );
}
