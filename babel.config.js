const { SETTING_NAMES } = require('./src/config/settingNames');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset doesn't transform.
    '@babel/plugin-transform-export-namespace-from',
    ['transform-inline-environment-variables', { include: SETTING_NAMES }],
    // This plugin must be last.
    'react-native-worklets/plugin',
  ],
  env: {
    // Metro handles `import()` itself, but Jest doesn't.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
