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

  it('accepts a bundle of product code', () => {
    expect(findBundleErrors(bundle, rules)).toEqual([]);
  });

  it.each(['dev/a.ts', 'test/fakes/a.ts', 'server/src/a.ts', 'package.json'])(
    'reports the module %s',
    sourcePath => {
      const sourcePaths = ['index.js', sourcePath];
      expect(findBundleErrors({ ...bundle, sourcePaths }, rules)).toEqual([
        `The bundle contains the module ${sourcePath}.`,
      ]);
    },
  );

  it('reports a forbidden string', () => {
    const code = `${bundle.code}; signIn("demo@example.com")`;
    expect(findBundleErrors({ ...bundle, code }, rules)).toEqual([
      'The bundle contains the string "demo@example.com".',
    ]);
  });

  it('reports a missing string', () => {
    expect(findBundleErrors({ ...bundle, code: '' }, rules)).toEqual([
      'The bundle lacks the string "https://api".',
    ]);
  });

  it('reports source paths that are not relative to the project', () => {
    const sourcePaths = ['../other/index.js', '../other/dev/a.ts'];
    expect(findBundleErrors({ ...bundle, sourcePaths }, rules)).toEqual([
      'The source map does not list index.js.',
    ]);
  });
});

describe('native packages', () => {
  it('lists a direct dependency with native code', () => {
    expect(listNativePackages([])).toContain('@notifee/react-native');
  });

  it('lists a bundled transitive dependency with native code', () => {
    const sourcePath = 'node_modules/@react-native-community/slider/index.js';
    expect(listNativePackages([sourcePath])).toContain(
      '@react-native-community/slider',
    );
  });

  it('leaves out a package without native code', () => {
    expect(listNativePackages([])).not.toContain('axios');
  });

  it('reports a package that is linked on the other platform only', () => {
    const config = {
      dependencies: { sound: { platforms: { android: {}, ios: null } } },
    };
    expect(findAutolinkingErrors('ios', ['sound'], config)).toEqual([
      'The package sound is not autolinked.',
    ]);
  });

  it('reports a missing codegen header', () => {
    expect(
      findCodegenErrors('ios', ['react-native-keychain'], __dirname),
    ).toEqual([expect.stringContaining('RNKeychainSpec.h')]);
  });
});
