const reactNativeConfig = require('@react-native/eslint-config/flat');

const TOOLING_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|scripts)(/|$)',
  message: 'Product code must not import dev/, test/ or scripts/.',
};
const NATIVE_ADAPTER_IMPORTS = {
  regex: '(^\\./|device/)native(/|$)',
  message: 'Only index.js imports src/device/native/. Use DeviceServices.',
};
const SERVER_IMPORTS = {
  regex: '^((\\.\\.?/)+|@curbnote/)server(/|$)',
  message: 'Share code with the server through @curbnote/common.',
};
const DATE_FNS_INDEX_IMPORTS = {
  regex: '^date-fns$',
  message:
    'Metro does not tree-shake. Import a subpath, such as date-fns/format.',
};
const APP_IMPORTS = {
  regex: '^(\\.\\./)+(src/|App$)',
  message: 'Share code with the app through @curbnote/common.',
};
const APP_BOUNDARIES = [
  TOOLING_IMPORTS,
  NATIVE_ADAPTER_IMPORTS,
  SERVER_IMPORTS,
  DATE_FNS_INDEX_IMPORTS,
];
const SERVER_BOUNDARIES = [TOOLING_IMPORTS, APP_IMPORTS];
const UI_LAYERS = ['screens', 'components', 'navigation', 'hooks'];

function createLayerPattern(layerNames) {
  return {
    regex: `^(\\.\\./)+(${layerNames.join('|')})(/|$)`,
    message: `This layer must not import ${layerNames.join(', ')}.`,
  };
}

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = [
  {
    ignores: ['android', 'ios', '**/dist', '**/build', 'test-results', '.data'],
  },
  ...reactNativeConfig,
  restrictImports(['index.js'], [TOOLING_IMPORTS, SERVER_IMPORTS]),
  restrictImports(['App.tsx', 'src/**'], APP_BOUNDARIES),
  restrictImports(
    ['src/{components,hooks}/**'],
    [...APP_BOUNDARIES, createLayerPattern(['screens'])],
  ),
  restrictImports(
    ['src/store/**'],
    [...APP_BOUNDARIES, createLayerPattern(UI_LAYERS)],
  ),
  restrictImports(
    ['src/{api,utils}/**', 'src/device/*.ts'],
    [...APP_BOUNDARIES, createLayerPattern([...UI_LAYERS, 'store'])],
  ),
  restrictImports(['server/**/*.ts'], SERVER_BOUNDARIES),
  restrictImports(
    ['server/src/filing/**'],
    [...SERVER_BOUNDARIES, createLayerPattern(['database', 'http', 'notes'])],
  ),
  restrictImports(['common/**/*.ts'], [...SERVER_BOUNDARIES, SERVER_IMPORTS]),
];
