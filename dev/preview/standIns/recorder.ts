import type { Recorder, RecordingProgress } from '../../../src/device/Recorder';
import { showPreviewNotice } from '../showPreviewNotice';

/** Defined by vite.config.mts. */
declare const HAS_AI_PROVIDER: boolean;

const AUDIO_CACHE_NAME = 'recordings';
const PROGRESS_INTERVAL_MS = 100;

type StopCapture = () => Promise<string | null>;

let activeCapture: Promise<StopCapture> | null = null;

function getFileName(recordingId: string): string {
  return `${recordingId}.webm`;
}

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return Math.min(1, Math.max(...samples.map(Math.abs)));
}

async function startCapture(
  fileName: string,
  onProgress: (progress: RecordingProgress) => void,
): Promise<StopCapture> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);

  const mediaRecorder = new MediaRecorder(stream, { mimeType: 'audio/webm' });
  const recordedAudio = new Promise<Blob>(resolve => {
    mediaRecorder.ondataavailable = event => resolve(event.data);
  });
  mediaRecorder.start();
  const startTimeMs = performance.now();
  const timer = setInterval(
    () =>
      onProgress({
        elapsedMs: performance.now() - startTimeMs,
        level: measureLevel(analyser),
      }),
    PROGRESS_INTERVAL_MS,
  );

  return async () => {
    clearInterval(timer);
    mediaRecorder.stop();
    const audio = await recordedAudio;
    stream.getTracks().forEach(track => track.stop());
    await audioContext.close();
    if (audio.size === 0) {
      return null;
    }
    const cache = await caches.open(AUDIO_CACHE_NAME);
    await cache.put(fileName, new Response(audio));
    return fileName;
  };
}

/** Records the browser's microphone and keeps the files in Cache Storage. */
export const recorder: Recorder = {
  async getPermissionStatus() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  async requestPermission() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      stream.getTracks().forEach(track => track.stop());
      return 'granted';
    } catch {
      return 'denied';
    }
  },
  getFileName,
  async startRecording(recordingId, onProgress) {
    if (!HAS_AI_PROVIDER) {
      showPreviewNotice(
        'No AI provider is set, so every recording gets the same sample transcript.',
      );
    }
    activeCapture = startCapture(getFileName(recordingId), onProgress);
    await activeCapture;
  },
  async stopRecording() {
    const capture = activeCapture;
    activeCapture = null;
    const stopCapture = await capture?.catch(() => null);
    return stopCapture ? stopCapture() : null;
  },
  async getFilePart(fileName) {
    const response = await caches.match(fileName);
    if (!response) {
      throw new Error(`Audio file ${fileName} does not exist.`);
    }
    return new File([await response.blob()], fileName, { type: 'audio/webm' });
  },
  async deleteFile(fileName) {
    const cache = await caches.open(AUDIO_CACHE_NAME);
    await cache.delete(fileName);
  },
};
