import type { PermissionStatus } from './types';

export type RecordingProgress = {
  elapsedMs: number;
  /** Loudness from 0 to 1. */
  level: number;
};

/** The value to append to a FormData as its file. */
export type FilePart = { uri: string; name: string; type: string } | Blob;

/**
 * The microphone and its audio files. A file is known by name alone, because
 * the iOS container path changes when the app is updated.
 */
export type Recorder = {
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** The file that `startRecording` creates for `recordingId`. */
  getFileName: (recordingId: string) => string;
  startRecording: (
    recordingId: string,
    onProgress: (progress: RecordingProgress) => void,
  ) => Promise<void>;
  /**
   * Returns the file name, or null when nothing was captured. Safe to call
   * before `startRecording` has resolved.
   */
  stopRecording: () => Promise<string | null>;
  getFilePart: (fileName: string) => Promise<FilePart>;
  deleteFile: (fileName: string) => Promise<void>;
};
