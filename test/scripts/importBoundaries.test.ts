import { Linter } from 'eslint';
import eslintConfig from '../../eslint.config';

// The base config loads ESM-only packages, and has no import restrictions.
jest.mock('@react-native/eslint-config/flat', () => [
  { files: ['**/*.{ts,tsx}'] },
]);

const RULE_ID = 'no-restricted-imports';

function listViolatedRules(filePath, importPath) {
  return new Linter()
    .verify(`import '${importPath}';\n`, eslintConfig, filePath)
    .map(message => message.ruleId);
}

test.each([
  ['index.js', './dev/preview/main'],
  ['App.tsx', './src/device/native'],
  ['src/screens/tasks/Example.tsx', '../../../test/fakes/fakeClock'],
  ['src/screens/tasks/Example.tsx', '../../../server/src/clock'],
  ['src/screens/tasks/Example.tsx', '@curbnote/server/src/clock'],
  ['src/screens/tasks/Example.tsx', '../../device/native/recorder'],
  ['src/components/Example.tsx', '../screens/tasks/TasksScreen'],
  ['src/store/example.ts', '../navigation/routes'],
  ['src/api/example.ts', '../store'],
  ['src/device/example.ts', '../store/session/types'],
  ['server/src/example.ts', '../../dev/environment'],
  ['server/src/example.ts', '../../scripts/syncVersion'],
  ['server/src/example.ts', '../../src/config'],
  ['server/src/filing/facts/example.ts', '../../database/schema'],
  ['common/src/example.ts', '../../server/src/clock'],
  ['common/src/example.ts', '../../src/config'],
])('%s may not import %s', (filePath, importPath) => {
  expect(listViolatedRules(filePath, importPath)).toEqual([RULE_ID]);
});

test.each([
  ['index.js', './src/device/native'],
  ['src/screens/tasks/Example.tsx', '../../store'],
  ['server/src/example.ts', '@curbnote/common'],
  ['dev/server/example.ts', '../../server/src/clock'],
])('%s may import %s', (filePath, importPath) => {
  expect(listViolatedRules(filePath, importPath)).toEqual([]);
});
