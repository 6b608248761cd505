import { Platform } from 'react-native';
import { APPLE_PROVIDER_ID, GOOGLE_PROVIDER_ID } from '../../domain/identityProviders.js';
import { requireSettings } from '../config/settings.js';

export function createIdentityProvider(services) {
  // An account keeps its provider on either platform, so both builds need both client ids.
  const settings = requireSettings({
    EXPO_PUBLIC_APPLE_CLIENT_ID: process.env.EXPO_PUBLIC_APPLE_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
  });
  const clientIds = {
    [APPLE_PROVIDER_ID]: settings.EXPO_PUBLIC_APPLE_CLIENT_ID,
    [GOOGLE_PROVIDER_ID]: settings.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
  };

  function requestAuthorization(providerId) {
    // Keeps expo-auth-session off the start-up path.
    const { runAuthorizationFlow } = require('./authorizationFlow.js');
    return runAuthorizationFlow(services, { providerId, clientId: clientIds[providerId] });
  }

  return {
    platformProviderId: Platform.OS === 'android' ? GOOGLE_PROVIDER_ID : APPLE_PROVIDER_ID,
    requestAuthorization,
  };
}
