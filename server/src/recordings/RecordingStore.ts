/**
 * An upload is staged under a random id, and gets a storage path only once it
 * is accepted. A storage path is relative, and its first segment is the user
 * id. A returned Blob reads lazily, so no file is ever held in memory.
 */
export type RecordingStore = {
  stageUpload: (
    uploadId: string,
    content: AsyncIterable<Uint8Array>,
  ) => Promise<Blob>;
  commitUpload: (uploadId: string, storagePath: string) => Promise<void>;
  /** A committed or missing upload is no error. */
  discardUpload: (uploadId: string) => Promise<void>;
  /** Discards the uploads that were last written before `cutoff`. */
  discardStaleUploads: (cutoff: Date) => Promise<void>;
  hasFile: (storagePath: string) => Promise<boolean>;
  openFile: (storagePath: string) => Promise<Blob>;
  /** Removes a file or a directory. A missing one is no error. */
  erasePath: (storagePath: string) => Promise<void>;
};
