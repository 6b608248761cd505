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
    // Locks iPhones only. Android has no such key, so src/services/device.js locks phones at runtime.
    infoPlist: { UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'] },
  },
  android: {
    package: 'app.milepost',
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
    'expo-localization',
    'expo-web-browser',
  ],
};
