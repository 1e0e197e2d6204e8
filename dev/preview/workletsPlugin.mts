import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_FILE_PATTERN =
  /^(?!.*node_modules).*\.tsx?$|node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet)\/.*\.[jt]sx?$/;
const WORKLET_CODE_PATTERN =
  /worklet|useAnimated|useDerivedValue|runOnUI|withTiming|Gesture\./;

/** Babel is most of the build time. `npm ci` empties this directory. */
const CACHE_DIRECTORY = path.join(
  import.meta.dirname,
  '../../node_modules/.cache/preview-worklets',
);

async function transformWorklets(
  code: string,
  filename: string,
): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result?.code ?? code;
}

/** Runs the Babel plugin that Metro runs for the phone. */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: WORKLET_FILE_PATTERN, code: WORKLET_CODE_PATTERN },
    async handler(code, id) {
      const cachePath = path.join(
        CACHE_DIRECTORY,
        createHash('sha256').update(id).update(code).digest('hex'),
      );
      if (!existsSync(cachePath)) {
        const temporaryPath = `${cachePath}.${process.pid}`;
        await mkdir(CACHE_DIRECTORY, { recursive: true });
        await writeFile(temporaryPath, await transformWorklets(code, id));
        await rename(temporaryPath, cachePath);
      }
      return { code: await readFile(cachePath, 'utf8'), map: null };
    },
  },
};
