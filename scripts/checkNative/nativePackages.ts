import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import type { Platform } from './releaseBundle';

/** The part of `react-native config` that Gradle and CocoaPods link from. */
export type AutolinkingConfig = {
  dependencies: Record<
    string,
    { platforms: Record<Platform, object | null> } | undefined
  >;
};

const PACKAGE_NAME_PATTERN = /^node_modules\/((?:@[^/]+\/)?[^/]+)\//;

function hasNativeCode(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some(
    entryName => entryName === 'android' || entryName.endsWith('.podspec'),
  );
}

/** Includes a bundled transitive dependency, which autolinking would miss. */
export function listNativePackages(sourcePaths: string[]): string[] {
  const packageNames = new Set([
    ...Object.keys(dependencies),
    ...sourcePaths.flatMap(
      sourcePath => PACKAGE_NAME_PATTERN.exec(sourcePath)?.[1] ?? [],
    ),
  ]);
  packageNames.delete('react-native');
  return [...packageNames].filter(hasNativeCode);
}

export function findAutolinkingErrors(
  platform: Platform,
  packageNames: string[],
  config: AutolinkingConfig,
): string[] {
  return packageNames
    .filter(name => !config.dependencies[name]?.platforms[platform])
    .map(name => `The package ${name} is not autolinked.`);
}

function readCodegenLibraryName(packageName: string): string | undefined {
  const manifest: { codegenConfig?: { name: string } } = JSON.parse(
    readFileSync(`node_modules/${packageName}/package.json`, 'utf8'),
  );
  return manifest.codegenConfig?.name;
}

function getHeaderPath(platform: Platform, libraryName: string): string {
  return platform === 'android'
    ? `android/app/build/generated/source/codegen/jni/${libraryName}.h`
    : `build/generated/ios/ReactCodegen/${libraryName}/${libraryName}.h`;
}

export function findCodegenErrors(
  platform: Platform,
  packageNames: string[],
  codegenDirectory: string,
): string[] {
  return packageNames
    .flatMap(packageName => readCodegenLibraryName(packageName) ?? [])
    .map(libraryName => getHeaderPath(platform, libraryName))
    .filter(headerPath => !existsSync(path.join(codegenDirectory, headerPath)))
    .map(headerPath => `Codegen did not write ${headerPath}.`);
}
