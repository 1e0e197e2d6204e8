/** A storage path is relative, and its first segment is the user id. */
export type RecordingStore = {
  /** Removes a file or a directory. A missing one is no error. */
  erasePath: (storagePath: string) => Promise<void>;
};
