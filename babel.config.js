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
};
