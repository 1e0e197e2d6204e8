import { RECORDING_MAX_DURATION_SEC } from '@curbnote/common';
import { v4 as createUuid } from 'uuid';
import type { DeviceServices } from '../../device/DeviceServices';
import type { RecordingProgress } from '../../device/Recorder';
import type { RecordedAudio } from '../../store';

const MAX_DURATION_MS = RECORDING_MAX_DURATION_SEC * 1000;
/** The recorder has no interruption event: a phone call stalls its progress. */
const STALL_TIMEOUT_MS = 3000;

export type StopReason = 'duration_limit' | 'interruption';

type RecordingListener = {
  onProgress: (progress: RecordingProgress) => void;
  onStartError: () => void;
  /** The recording cannot continue, and the listener must stop it. */
  onStopRequired: (reason: StopReason) => Promise<void>;
};

export type RecordingSession = {
  audio: RecordedAudio;
  /** For an interruption that only the caller can detect. */
  reportInterruption: () => Promise<void>;
  /**
   * Resolves with the captured duration in milliseconds, and never rejects. The
   * listener receives no event after this call.
   */
  stopSession: () => Promise<number>;
};

/** Starts the microphone, and monitors the duration limit and interruptions. */
export function startRecordingSession(
  { recorder, appLifecycle }: DeviceServices,
  listener: RecordingListener,
): RecordingSession {
  const recordingId = createUuid();
  let durationMs = 0;
  let isMonitoring = true;
  let stallTimer: ReturnType<typeof setTimeout> | null = null;

  const unsubscribe = appLifecycle.subscribeToForeground(isForeground => {
    if (!isForeground) {
      reportInterruption();
    }
  });

  function reportInterruption(): Promise<void> {
    return listener.onStopRequired('interruption');
  }

  function clearStallTimer(): void {
    if (stallTimer !== null) {
      clearTimeout(stallTimer);
    }
  }

  function restartStallTimer(): void {
    clearStallTimer();
    if (isMonitoring) {
      stallTimer = setTimeout(reportInterruption, STALL_TIMEOUT_MS);
    }
  }

  function stopMonitoring(): void {
    isMonitoring = false;
    clearStallTimer();
    unsubscribe();
  }

  function handleProgress(progress: RecordingProgress): void {
    // An event whose `elapsedMs` has not advanced is part of a stall.
    if (!isMonitoring || progress.elapsedMs <= durationMs) {
      return;
    }
    durationMs = progress.elapsedMs;
    restartStallTimer();
    listener.onProgress(progress);
    if (durationMs >= MAX_DURATION_MS) {
      listener.onStopRequired('duration_limit');
    }
  }

  function handleStartError(): void {
    if (isMonitoring) {
      stopMonitoring();
      listener.onStartError();
    }
  }

  async function stopSession(): Promise<number> {
    stopMonitoring();
    const fileName = await recorder.stopRecording().catch(() => null);
    return fileName === null ? 0 : durationMs;
  }

  recorder
    .startRecording(recordingId, handleProgress)
    .then(restartStallTimer, handleStartError);
  const audio = { recordingId, fileName: recorder.getFileName(recordingId) };
  return { audio, reportInterruption, stopSession };
}
