import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Appearance, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { selectIsOnline } from '../../store/slices/connection.js';
import { selectAppearance } from '../../store/slices/preferences.js';
import { ThemeContext, THEMES } from '../../theme/theme.js';
import ConfirmationProvider from './ConfirmationProvider.js';
import ErrorBoundary from './ErrorBoundary.js';
import ToastProvider from './ToastProvider.js';

/** Provides the theme, gestures, safe areas, keyboard tracking, toasts and dialogs. */
export default function AppShell({ children }) {
  const appearance = useSelector(selectAppearance);
  const systemScheme = useColorScheme();
  const theme = THEMES[appearance] ?? THEMES[systemScheme] ?? THEMES.light;
  const isOnline = useSelector(selectIsOnline);
  useAnnouncement(!isOnline && 'You’re offline');

  // Makes the keyboard and other system views follow the app's appearance.
  useEffect(() => {
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ErrorBoundary>
              <ToastProvider>
                <ConfirmationProvider>{children}</ConfirmationProvider>
              </ToastProvider>
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
