const { resolveApiBaseUrl } = require('./scripts/resolveApiBaseUrl');

module.exports = api => {
  const apiBaseUrl = resolveApiBaseUrl(api.env('production'), process.env);
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-define', { __API_BASE_URL__: apiBaseUrl }],
      // zod uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // This plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
