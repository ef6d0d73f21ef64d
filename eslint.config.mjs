// What may import what is in .dependency-cruiser.mjs.
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const FIXED_STRING = {
  selector: 'CallExpression[callee.name="strings"]:not(:function *)',
  message: 'A string that is read as its module loads cannot follow the language.',
};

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
    files: ['src/services/i18n/locales/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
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
  { files: ['metro.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    // Tests load the app afresh with require() to stand for a new process.
    files: ['tests/**', 'e2e/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
];
