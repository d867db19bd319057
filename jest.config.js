import { fileURLToPath } from 'node:url';

const BABEL_CONFIG_PATH = fileURLToPath(new URL('app/babel.config.js', import.meta.url));

/** Prefixes of the packages that ship ES modules or Flow, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '(jest-)?expo',
  '@expo',
  '@lodev09',
  '@notifee',
  'lucide-react-native',
  'error-stack-parser-es',
  'rollbar',
  'd3-',
  'internmap',
  'standard-navigation',
];

/** A file without a platform in its name tests code that is the same on both, so it runs once. */
const TEST_FILE_SUFFIXES = {
  ios: ['test', 'test.native', 'test.ios'],
  android: ['test.native', 'test.android'],
};

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    testMatch: TEST_FILE_SUFFIXES[platform].map((suffix) => `**/*.${suffix}.{ts,tsx}`),
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask'] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
    transform: {
      '\\.[jt]sx?$': createBabelTransform(platform),
      '\\.mjs$': createBabelTransform(platform),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      // The renderer is the largest file, and is already plain CommonJS.
      '/react-native/Libraries/Renderer/implementations/',
    ],
  };
}

function createBabelTransform(platform) {
  return [
    'babel-jest',
    { configFile: BABEL_CONFIG_PATH, caller: { name: 'metro', bundler: 'metro', platform } },
  ];
}

export default {
  projects: ['ios', 'android'].map(createProject),
  // With a cold cache, further workers transform the same modules again.
  maxWorkers: 2,
  // React Native loads its modules lazily, so the first render also pays for their transformation.
  testTimeout: 120_000,
};
