import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { deleteApp } from 'firebase/app';
import { browserLocalPersistence } from 'firebase/auth';
import { Dimensions, Platform } from 'react-native';
import App from '../src/App.js';
import { createDeviceServices } from '../src/services/device.js';
import { createFileService } from '../src/services/files.js';
import { createImagePicker } from '../src/services/imagePicker.js';
import { createNativeAuthPersistence } from '../src/services/nativeAuthPersistence.js';
import { connectToEmulators } from './emulatorClient.js';
import { createFakeBrowserDevice } from './fakeBrowserDevice.js';
import { createFakeBrowserFileService } from './fakeBrowserFileService.js';
import { createFakeIdentityProvider } from './fakeIdentityProvider.js';
import { createFakePushGateway } from './fakePushGateway.js';
import { instrumentDatabase } from './instrumentedDatabase.js';

const isBrowser = Platform.OS === 'web';

// A phone reaches the emulators on the machine that serves its bundle.
const emulatorConnection = connectToEmulators(
  isBrowser
    ? { host: window.location.hostname, persistence: browserLocalPersistence }
    : {
        host: Constants.expoConfig.hostUri.split(':')[0],
        persistence: createNativeAuthPersistence(AsyncStorage),
      },
);
const coreServices = { ...createDeviceServices(), ...emulatorConnection.services };

const services = {
  ...coreServices,
  files: createFileService(),
  identityProvider: createFakeIdentityProvider(),
  imagePicker: createImagePicker(),
  pushGateway: createFakePushGateway(coreServices, { permission: 'granted' }),
};

// The emulator keeps evaluating a closed connection's listeners on every write, and slows down.
async function closeFirebase() {
  services.database.unsubscribeListeners();
  // Any reply on the same stream shows that the removals have arrived.
  await Promise.allSettled([services.database.fetchDocuments({ collectionPath: 'demo' })]);
  await deleteApp(emulatorConnection.firebaseApp);
}

if (isBrowser) {
  // A phone's multiline input grows with its text.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content; }</style>',
  );
  // A browser has no system text size, so `npm run screenshots -- --large-text` supplies one.
  Dimensions.get('window').fontScale = window.fontScale ?? 1;
  services.device = createFakeBrowserDevice(services.device);
  services.files = createFakeBrowserFileService();
  // Screenshots and benchmarks use these objects through Playwright.
  window.closeFirebase = closeFirebase;
  window.imagePicker = services.imagePicker;
  window.pushGateway = services.pushGateway;
  services.database = instrumentDatabase(services.database, (window.databaseProbe ??= {}));
  window.database = services.database;
}

registerRootComponent(() => <App services={services} />);
