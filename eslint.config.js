import js from '@eslint/js';
import globals from 'globals';

export default [
  // The app has React Native's rules, in app/eslint.config.js.
  { ignores: ['app/', '.demo-data/', 'tmp/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  // The rules run on phones too, so they may use nothing of Node's.
  { ignores: ['protocol/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
];
