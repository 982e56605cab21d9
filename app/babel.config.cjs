const withBuildSettings = {
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: ['CCA_SERVER_URL', 'CCA_DONATION_URL'] },
    ],
  ],
};

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // Tests read the settings as they run.
  env: { development: withBuildSettings, production: withBuildSettings },
};
