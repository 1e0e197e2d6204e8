import { findBundleErrors } from '../../scripts/checkNative/findBundleErrors';
import {
  findAutolinkingErrors,
  findCodegenErrors,
  listNativePackages,
} from '../../scripts/checkNative/nativePackages';

describe('findBundleErrors', () => {
  const rules = {
    requiredStrings: ['https://api'],
    forbiddenStrings: ['demo@example.com'],
  };
  const bundle = {
    code: 'fetch("https://api")',
    sourcePaths: ['index.js', 'src/device/types.ts', 'node_modules/a/dev/b.js'],
  };

  test('accepts a bundle of product code', () => {
    expect(findBundleErrors(bundle, rules)).toEqual([]);
  });

  test.each(['dev/a.ts', 'test/fakes/a.ts', 'server/src/a.ts', 'package.json'])(
    'reports the module %s',
    sourcePath => {
      const sourcePaths = ['index.js', sourcePath];
      expect(findBundleErrors({ ...bundle, sourcePaths }, rules)).toEqual([
        `The bundle contains the module ${sourcePath}.`,
      ]);
    },
  );

  test('reports a forbidden string', () => {
    const code = `${bundle.code}; signIn("demo@example.com")`;
    expect(findBundleErrors({ ...bundle, code }, rules)).toEqual([
      'The bundle contains the string "demo@example.com".',
    ]);
  });

  test('reports a missing string', () => {
    expect(findBundleErrors({ ...bundle, code: '' }, rules)).toEqual([
      'The bundle lacks the string "https://api".',
    ]);
  });

  test('reports source paths that are not relative to the project', () => {
    const sourcePaths = ['../other/index.js', '../other/dev/a.ts'];
    expect(findBundleErrors({ ...bundle, sourcePaths }, rules)).toEqual([
      'The source map does not list index.js.',
    ]);
  });
});

describe('native packages', () => {
  test('lists a direct dependency with native code', () => {
    expect(listNativePackages([])).toContain('@notifee/react-native');
  });

  test('lists a bundled transitive dependency with native code', () => {
    const sourcePath = 'node_modules/@react-native-community/slider/index.js';
    expect(listNativePackages([sourcePath])).toContain(
      '@react-native-community/slider',
    );
  });

  test('leaves out a package without native code', () => {
    expect(listNativePackages([])).not.toContain('axios');
  });

  test('reports a package that is linked on the other platform only', () => {
    const config = {
      dependencies: { sound: { platforms: { android: {}, ios: null } } },
    };
    expect(findAutolinkingErrors('ios', ['sound'], config)).toEqual([
      'The package sound is not autolinked.',
    ]);
  });

  test('reports a missing codegen header', () => {
    expect(
      findCodegenErrors('ios', ['react-native-keychain'], __dirname),
    ).toEqual([expect.stringContaining('RNKeychainSpec.h')]);
  });
});
