import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import typescript from 'typescript-eslint';

/** Each may import only those after it. */
const LAYERS = ['routes', 'pages', 'components', 'contexts', 'services'];

const strays = readdirSync(new URL('src', import.meta.url)).filter(
  (name) => !LAYERS.includes(name) && name !== '.DS_Store',
);
if (strays.length > 0) throw new Error(`src may hold only ${LAYERS.join(', ')}. Found: ${strays}`);

const above = (layer) =>
  LAYERS.slice(0, LAYERS.indexOf(layer)).map((higher) => ({
    regex: `(^|/)\\.\\./(src/)?${higher}(/|$)`,
    message: `Imports run ${LAYERS.join(' → ')}.`,
  }));

const DEVICE_LIBRARIES = {
  regex:
    '^(react-native-(notify-kit|share|localize)|expo-|react-native-(haptic-feedback|compass-heading)|@react-native-(async-storage/|community/geolocation))',
  message: 'Device libraries belong behind an adapter in src/services/device.',
};
const REACT = {
  regex: '^(react|react-dom|zustand|@react-navigation/.*)$',
  message: 'Services do not use React.',
};
const REACT_NATIVE = {
  regex: '^react-native$',
  message: 'Ask the device through src/services/device.',
};
const CORE_LIBRARIES = [
  'astronomy-engine',
  '@photostructure/tz-lookup',
  '@internationalized/date',
  'magvar',
  'papaparse',
];
const OUTSIDE_CORE = {
  regex: `^(?!\\./(?!.*\\.\\.)|(${CORE_LIBRARIES.join('|')})$)`,
  message: `The core imports only its own files and ${CORE_LIBRARIES.join(', ')}.`,
};
const STORES = {
  regex: '/(connected|storage)/|/contexts/(?!(language|theme|lastTap)$)|^@react-navigation/',
  allowTypeImports: true,
  message: 'A component that reads a store belongs in components/connected.',
};
const FIXED_STRING = {
  selector: 'CallExpression[callee.name="strings"]:not(:function *)',
  message: 'A string that is read as its module loads cannot follow the language.',
};

const forbidImports = (folder, ...patterns) => ({
  files: [`src/${folder}/**`],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

export default [
  {
    ignores: [
      'android',
      'ios',
      'build',
      'dist',
      'sounds/*.js',
      'content/**/*.js',
      'test-results',
      '.expo',
    ],
  },
  js.configs.recommended,
  ...typescript.configs.recommended,
  { languageOptions: { globals: { ...globals.node } } },
  {
    files: ['App.tsx', 'src/**', 'web/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'no-restricted-syntax': ['error', FIXED_STRING],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**', 'scripts/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      eqeqeq: 'error',
    },
  },
  {
    // Every entry returns a string, and English's entries are the type of the others.
    files: ['src/services/i18n/*/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  ...LAYERS.slice(0, -1).map((layer) => forbidImports(layer, ...above(layer), DEVICE_LIBRARIES)),
  forbidImports('services', ...above('services'), REACT, REACT_NATIVE, DEVICE_LIBRARIES),
  forbidImports('services/device', ...above('services'), REACT),
  forbidImports('services/core', OUTSIDE_CORE),
  forbidImports('components/plain', ...above('components'), DEVICE_LIBRARIES, STORES),
  {
    files: ['src/services/core/**'],
    rules: {
      'no-restricted-globals': ['error', 'Intl', 'fetch', 'setTimeout', 'setInterval'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'The core is given the time; it does not read the clock.',
        },
      ],
    },
  },
  {
    // Tests load the app afresh with require() to stand for a new process.
    files: ['tests/**', 'e2e/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
];
