import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { RecordingStore } from './RecordingStore';

export function createFileRecordingStore(
  rootDirectory: string,
): RecordingStore {
  return {
    erasePath: storagePath =>
      rm(path.join(rootDirectory, storagePath), {
        recursive: true,
        force: true,
      }),
  };
}
