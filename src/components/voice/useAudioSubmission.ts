import { useEffect, useRef, useState } from 'react';
import { getErrorMessage, UserFacingError } from '../../api/errors';
import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch } from '../../hooks/useStore';
import { deleteAudioFile, type RecordedAudio } from '../../store';
import { runBestEffort } from '../../utils/runBestEffort';
import { showErrorToast } from '../toast';

const NOT_SAVED_MESSAGE = 'That recording couldn’t be saved. Record it again.';

/** Takes ownership of the audio file, unless it rejects. */
export type AudioHandler = (audio: RecordedAudio) => Promise<void> | void;

export type AudioSubmission = {
  isSubmitting: boolean;
  /** Set while a recording is retained after a failed submission. */
  errorMessage: string | null;
  /** Resolves with whether the submission succeeded. */
  submitAudio: (audio: RecordedAudio) => Promise<boolean>;
  retrySubmission: () => void;
  deleteRetainedAudio: () => void;
};

/** Passes audio to `onRecorded`, and retains it for a retry if that rejects. */
export function useAudioSubmission(onRecorded: AudioHandler): AudioSubmission {
  const dispatch = useAppDispatch();
  const { haptics, recorder } = useDevice();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const retainedAudioRef = useRef<RecordedAudio | null>(null);
  const isMountedRef = useRef(true);
  // A recording outlasts the render that started it.
  const onRecordedRef = useRef(onRecorded);

  useEffect(() => {
    onRecordedRef.current = onRecorded;
  });

  // The outbox does not list a retained file, so a sign-out would not erase it.
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      const audio = retainedAudioRef.current;
      if (audio !== null) {
        runBestEffort('deleteFile', () => recorder.deleteFile(audio.fileName));
      }
    };
  }, [recorder]);

  function handleFailure(audio: RecordedAudio, error: unknown): void {
    haptics.playFeedback('warning');
    if (isMountedRef.current) {
      retainedAudioRef.current = audio;
      setErrorMessage(getErrorMessage(error));
    } else {
      dispatch(deleteAudioFile(audio.fileName));
      showErrorToast(new UserFacingError(NOT_SAVED_MESSAGE));
    }
  }

  async function submitAudio(audio: RecordedAudio): Promise<boolean> {
    setIsSubmitting(true);
    try {
      await onRecordedRef.current(audio);
      haptics.playFeedback('success');
      return true;
    } catch (error) {
      handleFailure(audio, error);
      return false;
    } finally {
      setIsSubmitting(false);
    }
  }

  function takeRetainedAudio(): RecordedAudio | null {
    const audio = retainedAudioRef.current;
    retainedAudioRef.current = null;
    setErrorMessage(null);
    return audio;
  }

  function retrySubmission(): void {
    const audio = takeRetainedAudio();
    if (audio !== null) {
      submitAudio(audio);
    }
  }

  function deleteRetainedAudio(): void {
    const audio = takeRetainedAudio();
    if (audio !== null) {
      dispatch(deleteAudioFile(audio.fileName));
    }
  }

  return {
    isSubmitting,
    errorMessage,
    submitAudio,
    retrySubmission,
    deleteRetainedAudio,
  };
}
