import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runCommand, runReactNativeCli } from './runCommand';

export type Platform = 'android' | 'ios';

export type ReleaseBundle = {
  filePath: string;
  code: string;
  /** From the source map, relative to the project directory. */
  sourcePaths: string[];
};

/** hermes-compiler has no binary for any other host. */
const HERMESC_PATH_BY_HOST: Record<string, string | undefined> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** Like Xcode and Gradle, leaves minification to Hermes. */
export function buildReleaseBundle(
  platform: Platform,
  outputDirectory: string,
): ReleaseBundle {
  const filePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${filePath}.map`;
  runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${filePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, `${platform}-assets`)}`,
  ]);
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return {
    filePath,
    code: readFileSync(filePath, 'utf8'),
    sourcePaths: sourceMap.sources.map(sourcePath =>
      path.relative('.', sourcePath).replaceAll(path.sep, '/'),
    ),
  };
}

/** Returns the bytecode's size in bytes, or null on a host without hermesc. */
export function compileBundle({ filePath }: ReleaseBundle): number | null {
  const hermescPath =
    HERMESC_PATH_BY_HOST[`${process.platform}-${process.arch}`];
  if (hermescPath === undefined) {
    return null;
  }
  const bytecodePath = `${filePath}.hbc`;
  runCommand(
    path.resolve('node_modules/hermes-compiler/hermesc', hermescPath),
    ['-emit-binary', '-O', '-w', `-out=${bytecodePath}`, filePath],
  );
  return statSync(bytecodePath).size;
}
