import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import { createSound, type AudioSet } from 'react-native-nitro-sound';
import { createSerialQueue } from '../../utils/serialQueue';
import type { Recorder, RecordingProgress } from '../Recorder';
import {
  AUDIO_EXTENSION,
  deletePathIfPresent,
  getRecordingFilePart,
  getRecordingPath,
  prepareRecordingsDirectory,
} from './audioFiles';
import type { InstallationFlags } from './installationFlags';
import {
  getMicrophonePermission,
  requestMicrophonePermission,
} from './microphonePermission';

const PROGRESS_INTERVAL_SEC = 0.1;
const SILENCE_DB = -50;
const IS_METERING_ENABLED = true;

/** nitro-sound can corrupt `AudioSet` values in iOS release builds. */
function getAudioSettings(): AudioSet | undefined {
  return Platform.OS === 'android' ? { AudioQuality: 'low' } : undefined;
}

function convertDecibelsToLevel(decibels: number = SILENCE_DB): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));
}

function getFileName(recordingId: string): string {
  return `${recordingId}.${AUDIO_EXTENSION}`;
}

function deleteFile(fileName: string): Promise<void> {
  return deletePathIfPresent(getRecordingPath(fileName));
}

export function createRecorder(flags: InstallationFlags): Recorder {
  const sound = createSound();
  // A native stop that overtakes its start returns the previous recording's
  // URI and leaves the microphone on.
  const runInOrder = createSerialQueue();
  let activeRecording: { fileName: string; uri: string } | null = null;

  async function startNativeRecorder(
    fileName: string,
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void> {
    if (activeRecording !== null) {
      throw new Error(`The recording ${activeRecording.fileName} is active.`);
    }
    await prepareRecordingsDirectory();
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    const uri = await sound.startRecorder(
      getRecordingPath(fileName),
      getAudioSettings(),
      IS_METERING_ENABLED,
    );
    activeRecording = { fileName, uri };
    sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
      onProgress({
        elapsedMs: currentPosition,
        level: convertDecibelsToLevel(currentMetering),
      }),
    );
    // An automatic screen lock would end a hands-free recording.
    activateKeepAwake();
  }

  async function stopNativeRecorder(): Promise<string | null> {
    if (activeRecording === null) {
      return null;
    }
    const { fileName, uri } = activeRecording;
    activeRecording = null;
    sound.removeRecordBackListener();
    deactivateKeepAwake();
    // Android rejects when it has not captured any audio yet.
    const stoppedUri = await sound.stopRecorder().catch(() => null);
    if (stoppedUri !== uri) {
      await deleteFile(fileName);
      return null;
    }
    return fileName;
  }

  return {
    getPermissionStatus: () => getMicrophonePermission(flags),
    requestPermission: () => requestMicrophonePermission(flags),
    getFileName,
    startRecording: (recordingId, onProgress) =>
      runInOrder(() =>
        startNativeRecorder(getFileName(recordingId), onProgress),
      ),
    stopRecording: () => runInOrder(stopNativeRecorder),
    getFilePart: getRecordingFilePart,
    deleteFile,
  };
}
