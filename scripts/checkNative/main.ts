import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEMO_EMAIL, DEMO_PASSWORD } from '../../dev/server/demo/demoLogin';
import { DEFAULT_DEBUG_API_URL } from '../resolveApiBaseUrl';
import { findBundleErrors } from './findBundleErrors';
import {
  findAutolinkingErrors,
  findCodegenErrors,
  listNativePackages,
  type AutolinkingConfig,
} from './nativePackages';
import {
  buildReleaseBundle,
  compileBundle,
  type Platform,
} from './releaseBundle';
import { runReactNativeCli } from './runCommand';

const PLATFORMS: Platform[] = ['android', 'ios'];
const EXAMPLE_API_URL = 'https://api.curbnote.example';
const BUNDLE_RULES = {
  requiredStrings: [EXAMPLE_API_URL],
  forbiddenStrings: [DEMO_EMAIL, DEMO_PASSWORD, DEFAULT_DEBUG_API_URL],
};

function checkPlatform(
  platform: Platform,
  autolinkingConfig: AutolinkingConfig,
  outputDirectory: string,
): string[] {
  const bundle = buildReleaseBundle(platform, outputDirectory);
  const packageNames = listNativePackages(bundle.sourcePaths);
  console.log(
    `${platform}: ${bundle.sourcePaths.length} modules, ${packageNames.length} native packages`,
  );

  const byteCount = compileBundle(bundle);
  console.log(
    byteCount === null
      ? `${platform}: not compiled, because hermesc does not support this host`
      : `${platform}: ${(byteCount / 1e6).toFixed(1)} MB of Hermes bytecode`,
  );

  return [
    ...findBundleErrors(bundle, BUNDLE_RULES),
    ...findAutolinkingErrors(platform, packageNames, autolinkingConfig),
    ...findCodegenErrors(platform, packageNames, outputDirectory),
  ].map(message => `${platform}: ${message}`);
}

function checkAllPlatforms(outputDirectory: string): string[] {
  process.env.CURBNOTE_API_URL = EXAMPLE_API_URL;
  const autolinkingConfig: AutolinkingConfig = JSON.parse(
    runReactNativeCli(['config']),
  );
  runReactNativeCli(['codegen', `--outputPath=${outputDirectory}`]);
  return PLATFORMS.flatMap(platform =>
    checkPlatform(platform, autolinkingConfig, outputDirectory),
  );
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'curbnote-native-'));
try {
  const errorMessages = checkAllPlatforms(temporaryDirectory);
  if (errorMessages.length > 0) {
    console.error(errorMessages.join('\n'));
    process.exitCode = 1;
  } else {
    console.log('The release bundles, autolinking and codegen passed.');
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
