import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import App from './src/App.js';
import { readFirebaseSettings } from './src/config/settings.js';
import { createDeviceServices } from './src/services/device.js';
import { createFileService } from './src/services/files.js';
import { createFirebaseServices, initializeFirebase } from './src/services/firebase.js';
import { createIdentityProvider } from './src/services/identityProvider.js';
import { createImagePicker } from './src/services/imagePicker.js';
import { createNativeAuthPersistence } from './src/services/nativeAuthPersistence.js';
import { createPushGateway } from './src/services/pushGateway.js';

const settings = readFirebaseSettings();
const firebase = initializeFirebase({
  ...settings,
  persistence: createNativeAuthPersistence(AsyncStorage),
});
const coreServices = {
  ...createDeviceServices(),
  ...createFirebaseServices(firebase),
  functionsUrl: settings.functionsUrl,
};

const services = {
  ...coreServices,
  files: createFileService(),
  identityProvider: createIdentityProvider(coreServices),
  imagePicker: createImagePicker(),
  pushGateway: createPushGateway(coreServices),
};

registerRootComponent(() => <App services={services} />);
