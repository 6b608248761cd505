// A zone far from UTC exposes code that takes the calendar date from the device.
process.env.TZ = 'Pacific/Auckland';
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// The workers spend less time collecting garbage with a larger young generation.
process.env.NODE_OPTIONS ??= '--max-semi-space-size=64';

const CLIENT_SETUP_FILES = [
  '<rootDir>/tests/support/setupStackTraces.js',
  '<rootDir>/tests/support/setupFetch.js',
  '<rootDir>/tests/support/setupClients.js',
];
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'immer',
  'react-redux',
  '@reduxjs',
];

// A global lookup in Jest's sandbox is slow, so each module receives these as local variables.
const INJECTED_GLOBALS = [
  'Array',
  'Boolean',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'Set',
  'String',
  'WeakMap',
];

// Flow types, worklets and Expo's inlined settings need Babel. SWC compiles the rest, far faster.
const BABEL_PATHS = [
  'node_modules/(react-native/|@react-native|expo|@expo)',
  'node_modules/(react-native-worklets|@gorhom/bottom-sheet)/',
  'src/hooks/useZoom',
  'src/utils/zoom',
];

function defineSwcTransform(parser) {
  return [
    '@swc/jest',
    { jsc: { parser, target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
  ];
}

const SWC_TRANSFORMS = {
  '\\.jsx?$': defineSwcTransform({ syntax: 'ecmascript', jsx: true }),
  '\\.tsx?$': defineSwcTransform({ syntax: 'typescript', tsx: true }),
};

// Compiling for Hermes, as Metro does, keeps modern syntax and is faster than the default.
function defineAppTransforms(platform) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return {
    [`(${BABEL_PATHS.join('|')}).*\\.[jt]sx?$`]: ['babel-jest', { caller }],
    ...SWC_TRANSFORMS,
  };
}

function defineNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    transform: SWC_TRANSFORMS,
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
  };
}

function defineAppProject(platform, directories) {
  return {
    ...defineNodeProject(platform, directories),
    preset: `jest-expo/${platform}`,
    transform: defineAppTransforms(platform),
    testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
    transformIgnorePatterns: [
      `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/plugin/',
      '/babel-preset/',
    ],
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupNativeModules.js', ...CLIENT_SETUP_FILES],
  };
}

export default {
  testTimeout: 120_000,
  // A worker waits for the emulators about a third of the time, so three keep two cores busy.
  maxWorkers: 3,
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    defineNodeProject('node', ['domain', 'functions/src', 'dev', 'tests/repository']),

    {
      ...defineNodeProject('backend', ['tests/rules', 'tests/functions']),
      setupFilesAfterEnv: ['<rootDir>/tests/support/setupIndexes.js', ...CLIENT_SETUP_FILES],
    },
    defineAppProject('ios', ['src', 'tests/acceptance', 'tests/flows', 'tests/screens']),
    defineAppProject('android', ['tests/acceptance', 'tests/screens']),
  ],
};
