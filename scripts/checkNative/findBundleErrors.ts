import type { ReleaseBundle } from './releaseBundle';

const FORBIDDEN_SOURCE_PATTERN =
  /^((dev|test|scripts|server)\/|package\.json$)/;

type BundleRules = { requiredStrings: string[]; forbiddenStrings: string[] };

export function findBundleErrors(
  { code, sourcePaths }: ReleaseBundle,
  { requiredStrings, forbiddenStrings }: BundleRules,
): string[] {
  return [
    ...(sourcePaths.includes('index.js')
      ? []
      : ['The source map does not list index.js.']),
    ...sourcePaths
      .filter(sourcePath => FORBIDDEN_SOURCE_PATTERN.test(sourcePath))
      .map(sourcePath => `The bundle contains the module ${sourcePath}.`),
    ...forbiddenStrings
      .filter(text => code.includes(text))
      .map(text => `The bundle contains the string "${text}".`),
    ...requiredStrings
      .filter(text => !code.includes(text))
      .map(text => `The bundle lacks the string "${text}".`),
  ];
}
