import { dirname } from 'node:path';

export const fakeFileSystem = {
  paths: new Set<string>(),
  pathsExcludedFromBackup: new Set<string>(),
};

/** Receives the URL and the headers of a download, and returns its status. */
export const respondToDownload = jest.fn();

/** react-native-blob-util, with the stricter behaviour of its two platforms. */
export const fakeBlobUtil = {
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    exists: async path => fakeFileSystem.paths.has(path),
    async mkdir(path) {
      if (fakeFileSystem.paths.has(path)) {
        throw new Error('EEXIST');
      }
      fakeFileSystem.paths.add(path);
    },
    async unlink(path) {
      if (!fakeFileSystem.paths.delete(path)) {
        throw new Error(`Failed to delete '${path}'`);
      }
      listFiles(path).forEach(child => fakeFileSystem.paths.delete(child));
    },
  },
  ios: {
    excludeFromBackupKey: async path =>
      fakeFileSystem.pathsExcludedFromBackup.add(path),
  },
  // A download resolves and writes the file for an error status too.
  config: ({ path }) => ({
    async fetch(_method, url, headers) {
      const status = await respondToDownload(url, headers);
      fakeFileSystem.paths.add(dirname(path)).add(path);
      return { info: () => ({ status }) };
    },
  }),
};

export function listFiles(directory) {
  return [...fakeFileSystem.paths].filter(path =>
    path.startsWith(`${directory}/`),
  );
}

export function resetFakeBlobUtil() {
  fakeFileSystem.paths.clear();
  fakeFileSystem.pathsExcludedFromBackup.clear();
  respondToDownload.mockReset().mockResolvedValue(200);
}
