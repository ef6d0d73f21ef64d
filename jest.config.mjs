import reactNative from '@react-native/jest-preset';
import { availableParallelism } from 'node:os';

const babel = ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }];
const CONTENT_TEXT = { '\\.text\\.js$': '<rootDir>/tests/support/contentText.cjs' };
const UNTRANSPILED =
  'react-native|@react-native|@react-navigation|@shopify/flash-list|expo|make-plural|standard-navigation';

/** The same tests run as each system, through its own platform files. */
const phone = (platform) => ({
  ...reactNative,
  displayName: platform,
  roots: ['<rootDir>/tests/phone', '<rootDir>/src'],
  testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test' : '\\.ios\\.test'],
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  transform: {
    ...CONTENT_TEXT,
    ...reactNative.transform,
    '^.+\\.(js|ts|tsx)$': babel,
    '^.+\\.(mp3|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED})`],
  setupFiles: [
    ...reactNative.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  globals: { PLATFORM: platform },
  // A sandbox is slow to look its globals up.
  sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set', 'String', 'Symbol'],
});

export default {
  testTimeout: 120_000,
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      displayName: 'node',
      transform: { ...CONTENT_TEXT, '^.+\\.(js|ts)$': babel },
      roots: ['<rootDir>/tests/core', '<rootDir>/tests/project', '<rootDir>/src'],
    },
    phone('android'),
    phone('ios'),
  ],
};
