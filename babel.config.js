module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: ['SEALSHEET_SERVER_URL', 'SENTRY_DSN'] },
    ],
    // The worklets plugin must be the last one.
    'react-native-worklets/plugin',
  ],
  env: {
    // Jest runs CommonJS, where import() is not available.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
