// `npm version` runs this. Gradle reads package.json itself.
import { writeFileSync } from 'node:fs';
import appManifest from '../app.json';
import { version } from '../package.json';

// The App Store takes no suffix, and Android's version code has three digits
// for each number.
if (!/^\d{1,3}\.\d{1,3}\.\d{1,3}$/.test(version)) {
  throw new Error(
    `The version in package.json must be three numbers below 1000, but it is "${version}".`,
  );
}

writeFileSync(
  'app.json',
  `${JSON.stringify({ ...appManifest, version }, null, 2)}\n`,
);
writeFileSync(
  'ios/Version.xcconfig',
  `// Written by \`npm version\` from package.json.\nMARKETING_VERSION = ${version}\n`,
);
