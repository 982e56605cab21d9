import reactNative from '@react-native/eslint-config/flat';
import globals from 'globals';

const isForTypes = ({ plugins = {} }) =>
  'ft-flow' in plugins || '@typescript-eslint' in plugins;

export default [
  { ignores: ['android', 'dist', 'ios', 'vendor'] },
  ...reactNative.filter(block => !isForTypes(block)),
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: {
      globals: {
        ...globals.es2021,
        atob: 'readonly',
        btoa: 'readonly',
        performance: 'readonly',
        TextEncoder: 'readonly',
      },
    },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['web/**', '**/*.web.{js,jsx}', 'src/device/browser/**'],
    languageOptions: {
      globals: { ...globals.browser, ...globals.serviceworker },
    },
  },
  {
    files: ['*.cjs', 'scripts/**', 'tests/**', 'web/vite.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@react-native/no-deep-imports': 'off' },
  },
];
