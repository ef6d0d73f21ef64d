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
    allowTypeImports: layer === 'pages',
    message: `Imports run ${LAYERS.join(' → ')}.`,
  }));

const DEVICE_LIBRARIES = {
  regex:
    '^(react-native-(notify-kit|share|localize)|expo-audio|@react-native-(async-storage|community)/)',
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
const OUTSIDE_CORE = {
  regex: '^\\.\\./',
  message: 'The core imports only itself and pure libraries.',
};

const forbidImports = (folder, ...patterns) => ({
  files: [`src/${folder}/**`],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

export default [
  { ignores: ['android', 'ios', 'build', 'dist', 'sounds/*.js', 'test-results', '.expo'] },
  js.configs.recommended,
  ...typescript.configs.recommended,
  { languageOptions: { globals: { ...globals.node } } },
  {
    files: ['App.tsx', 'src/**', 'web/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['App.tsx', 'src/**', 'scripts/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      eqeqeq: 'error',
    },
  },
  ...LAYERS.slice(0, -1).map((layer) => forbidImports(layer, ...above(layer), DEVICE_LIBRARIES)),
  forbidImports('services', ...above('services'), REACT, REACT_NATIVE, DEVICE_LIBRARIES),
  forbidImports('services/device', ...above('services'), REACT),
  forbidImports('services/core', OUTSIDE_CORE, REACT, REACT_NATIVE, DEVICE_LIBRARIES),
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
