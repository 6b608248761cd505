export default {
  name: 'Milepost',
  slug: 'milepost',
  scheme: 'milepost',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.milepost',
    supportsTablet: true,
    // Locks iPhones only. Android has no such key, so src/services/device.js also locks phones at runtime.
    infoPlist: { UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'] },
  },
  android: {
    package: 'app.milepost',
    // The app's storage holds the sign-in token and cached team data.
    allowBackup: false,
    // Expo's template requests this permission, which the app never uses.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#2563EB' },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: '#F4F5F7',
        dark: { backgroundColor: '#0B0F14' },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Milepost uses the photos you choose for designs, bug reports and your profile.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/icon-notification.png', color: '#2563EB' }],
    // The interface is in English, so a right-to-left system language must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    'expo-web-browser',
  ],
};
