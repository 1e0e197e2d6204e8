import type { Recording } from '@curbnote/common';
import type { AudioSource } from '../device/AudioPlayer';
import type { FilePart } from '../device/Recorder';
import { UPLOAD_TIMEOUT_MS, type HttpClient } from './httpClient';

export type RecordingsApi = {
  /** `onProgress` receives the uploaded fraction, from 0 to 1. */
  uploadRecording: (
    recordingId: string,
    file: FilePart,
    onProgress?: (fraction: number) => void,
  ) => Promise<Recording>;
  getAudioSource: (recordingId: string) => AudioSource;
};

export function createRecordingsApi({
  baseUrl,
  headers,
  sendRequest,
}: HttpClient): RecordingsApi {
  return {
    uploadRecording: (recordingId, file, onProgress) => {
      const form = new FormData();
      form.append('id', recordingId);
      form.append('file', file as Blob);
      return sendRequest('POST', '/recordings', {
        data: form,
        timeoutMs: UPLOAD_TIMEOUT_MS,
        onUploadProgress: event => onProgress?.(event.progress ?? 0),
      });
    },
    getAudioSource: recordingId => ({
      url: `${baseUrl}/recordings/${recordingId}/audio`,
      headers,
    }),
  };
}
