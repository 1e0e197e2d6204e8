import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../../dev/environment';

export const VITE_CONFIG_PATH = path.join(
  PROJECT_DIRECTORY,
  'dev/preview/vite.config.mts',
);

/** Playwright's global set-up. Returns the teardown function. */
export default async function buildPreview() {
  const { build } = await import('vite');
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'curbnote-preview-'),
  );
  await build({
    configFile: VITE_CONFIG_PATH,
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: false },
  });
  process.env.PREVIEW_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
