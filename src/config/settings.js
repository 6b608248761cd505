export function requireSettings(settings) {
  const missingNames = Object.keys(settings).filter((name) => !settings[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing settings: ${missingNames.join(', ')}. See .env.example.`);
  }
  return settings;
}

// Expo inlines only literal `process.env.EXPO_PUBLIC_…` expressions.
export function readFirebaseSettings() {
  const settings = requireSettings({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  });
  const projectId = settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const region = process.env.EXPO_PUBLIC_FUNCTIONS_REGION || 'us-central1';
  return {
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId,
    region,
    functionsUrl: `https://${region}-${projectId}.cloudfunctions.net`,
  };
}
