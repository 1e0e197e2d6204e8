import { RECORDING_MAX_DURATION_SEC } from '@curbnote/common';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { UserFacingError } from '../../api/errors';
import { useDevice } from '../../device/DeviceContext';
import { useSessionState } from '../../hooks/useSession';
import { useAppDispatch } from '../../hooks/useStore';
import { discardRecording } from '../../store';
import { showErrorToast, showToast } from '../overlays/toast';
import {
  type RecordingSession,
  startRecordingSession,
  type StopReason,
} from './recordingSession';
import {
  type AudioHandler,
  type AudioSubmission,
  useAudioSubmission,
} from './useAudioSubmission';
import { useMicrophonePermission } from './useMicrophonePermission';

/** A shorter recording holds no word, and a provider may invent one for it. */
const MIN_DURATION_MS = 500;

const TOO_SHORT_MESSAGE = 'Nothing was recorded. Hold the mic while you talk.';
const START_ERROR_MESSAGE =
  'Couldn’t start the microphone. If you’re on a call, try again after it.';
const MESSAGES_BY_STOP_REASON: Record<StopReason, string> = {
  duration_limit: `Recording stops at ${RECORDING_MAX_DURATION_SEC / 60} minutes. What you said is kept.`,
  interruption: 'Recording stopped early. What you said is kept.',
};

/** In `cancelling`, the finger is down and has slid away from the button. */
export type RecordingMode = 'holding' | 'cancelling' | 'hands_free';

export type RecordingHandlers = {
  /** Stores a reference to the file. If it rejects, the recording is cancelled. */
  onStart: AudioHandler;
  /** Takes ownership of the file. If it rejects, the recording awaits a retry. */
  onRecorded: AudioHandler;
};

export type VoiceRecorder = {
  /** False while the permission is denied or a recording awaits a retry. */
  isAvailable: boolean;
  /** Null while no recording is active. */
  mode: RecordingMode | null;
  /** True from the end of a recording until its submission has settled. */
  isBusy: boolean;
  elapsedSec: number;
  /** Loudness from 0 to 1. It changes without a render. */
  level: SharedValue<number>;
  submission: AudioSubmission;
  startRecording: (mode: RecordingMode) => void;
  // These three do nothing while no recording is active.
  changeMode: (mode: RecordingMode) => void;
  finishRecording: () => Promise<void>;
  cancelRecording: () => Promise<void>;
};

/** The state of a MicButton. Leaving the screen finishes an active recording. */
export function useVoiceRecorder({
  onStart,
  onRecorded,
}: RecordingHandlers): VoiceRecorder {
  const device = useDevice();
  const dispatch = useAppDispatch();
  const sessionState = useSessionState();
  const { permissionStatus, requestPermission } = useMicrophonePermission();
  const submission = useAudioSubmission(onRecorded);
  const [mode, setMode] = useState<RecordingMode | null>(null);
  const [isStopping, setIsStopping] = useState(false);
  const [elapsedSec, setElapsedSec] = useState(0);
  const level = useSharedValue(0);
  const recordingRef = useRef<RecordingSession | null>(null);

  useFocusEffect(
    useCallback(() => () => recordingRef.current?.reportInterruption(), []),
  );

  // When a sign-in expires, its outbox closes before the screen unmounts.
  useEffect(() => {
    if (sessionState.status === 'signed_in') {
      return sessionState.session.subscribeToClose(async () =>
        recordingRef.current?.reportInterruption(),
      );
    }
  }, [sessionState]);

  function clearRecording(): void {
    recordingRef.current = null;
    setMode(null);
    setElapsedSec(0);
    level.set(0);
  }

  function startRecording(initialMode: RecordingMode): void {
    if (recordingRef.current !== null) {
      return;
    }
    if (permissionStatus !== 'granted') {
      // The system prompt takes over the touch, so this press records nothing.
      requestPermission();
      return;
    }
    // Before the start, because iOS suppresses haptics while it records.
    device.haptics.playFeedback('impact');
    setMode(initialMode);
    const recording = startRecordingSession(device, {
      onProgress: progress => {
        level.set(progress.level);
        setElapsedSec(Math.floor(progress.elapsedMs / 1000));
      },
      onStartError: () => {
        clearRecording();
        dispatch(discardRecording(recording.audio));
        reportFailure(START_ERROR_MESSAGE);
      },
      onStopRequired: finishRecording,
    });
    recordingRef.current = recording;
    onStart(recording.audio).catch(error => {
      if (recordingRef.current === recording) {
        cancelRecording();
        showErrorToast(error);
      }
    });
  }

  function reportFailure(message: string): void {
    device.haptics.playFeedback('warning');
    showErrorToast(new UserFacingError(message));
  }

  function changeMode(nextMode: RecordingMode): void {
    if (recordingRef.current !== null) {
      setMode(nextMode);
    }
  }

  async function stopRecording(recording: RecordingSession): Promise<number> {
    clearRecording();
    setIsStopping(true);
    const durationMs = await recording.stopSession();
    setIsStopping(false);
    return durationMs;
  }

  async function finishRecording(stopReason?: StopReason): Promise<void> {
    const recording = recordingRef.current;
    if (recording === null) {
      return;
    }
    const durationMs = await stopRecording(recording);
    if (durationMs < MIN_DURATION_MS) {
      reportFailure(TOO_SHORT_MESSAGE);
      await dispatch(discardRecording(recording.audio));
      return;
    }
    const isSubmitted = await submission.submitAudio(recording.audio);
    if (isSubmitted && stopReason !== undefined) {
      showToast(MESSAGES_BY_STOP_REASON[stopReason]);
    }
  }

  async function cancelRecording(): Promise<void> {
    const recording = recordingRef.current;
    if (recording !== null) {
      await stopRecording(recording);
      device.haptics.playFeedback('warning');
      await dispatch(discardRecording(recording.audio));
    }
  }

  return {
    isAvailable:
      permissionStatus !== 'denied' && submission.errorMessage === null,
    mode,
    isBusy: isStopping || submission.isSubmitting,
    elapsedSec,
    level,
    submission,
    startRecording,
    changeMode,
    finishRecording: () => finishRecording(),
    cancelRecording,
  };
}
