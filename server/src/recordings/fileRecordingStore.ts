import { openAsBlob } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { RecordingStore } from './RecordingStore';

const STAGING_DIRECTORY_NAME = 'staging';
const OWNER_ONLY_DIRECTORY_MODE = 0o700;
const OWNER_ONLY_FILE_MODE = 0o600;

async function createParentDirectory(filePath: string): Promise<void> {
  await mkdir(path.dirname(filePath), {
    recursive: true,
    mode: OWNER_ONLY_DIRECTORY_MODE,
  });
}

function ignoreMissingPath(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}

async function removeStaleFiles(
  directory: string,
  cutoff: Date,
): Promise<void> {
  const fileNames = await readdir(directory).catch(ignoreMissingPath);
  for (const fileName of fileNames ?? []) {
    const filePath = path.join(directory, fileName);
    // A request or another instance may have moved the file since the listing.
    const stats = await stat(filePath).catch(ignoreMissingPath);
    if (stats && stats.mtime < cutoff) {
      await rm(filePath, { force: true });
    }
  }
}

export function createFileRecordingStore(
  rootDirectory: string,
): RecordingStore {
  const stagingDirectory = path.join(rootDirectory, STAGING_DIRECTORY_NAME);
  return {
    stageUpload: async (uploadId, content) => {
      const filePath = path.join(stagingDirectory, uploadId);
      await createParentDirectory(filePath);
      // Flushed, because the phone deletes its copy after the response.
      await writeFile(filePath, content, {
        mode: OWNER_ONLY_FILE_MODE,
        flush: true,
      });
      return openAsBlob(filePath);
    },
    commitUpload: async (uploadId, storagePath) => {
      const filePath = path.join(rootDirectory, storagePath);
      await createParentDirectory(filePath);
      await rename(path.join(stagingDirectory, uploadId), filePath);
    },
    discardUpload: uploadId =>
      rm(path.join(stagingDirectory, uploadId), { force: true }),
    discardStaleUploads: cutoff => removeStaleFiles(stagingDirectory, cutoff),
    hasFile: async storagePath => {
      const filePath = path.join(rootDirectory, storagePath);
      return (await stat(filePath).catch(ignoreMissingPath)) !== undefined;
    },
    openFile: async storagePath =>
      openAsBlob(path.join(rootDirectory, storagePath)),
    erasePath: storagePath =>
      rm(path.join(rootDirectory, storagePath), {
        recursive: true,
        force: true,
      }),
  };
}
