const preset = require('react-native/jest-preset');

const shippedAsModules = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@noble',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: 'react-native',
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  testMatch: ['<rootDir>/tests/**/*.test.{js,jsx}'],
  testTimeout: 60000,
  // protocol/ would otherwise load the server's copies of these.
  moduleNameMapper: {
    '^zod$': require.resolve('zod'),
    '^moment$': require.resolve('moment'),
    '^(@noble/.*)$': '<rootDir>/node_modules/$1',
  },
  modulePaths: ['<rootDir>/node_modules'],
  transform: {
    '\\.(js|jsx|ts|tsx)$': [
      'babel-jest',
      { configFile: require.resolve('./babel.config.cjs') },
    ],
    '\\.ttf$': Object.values(preset.transform).at(-1),
  },
  transformIgnorePatterns: [`node_modules/(?!${shippedAsModules.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhone.js'],
};
