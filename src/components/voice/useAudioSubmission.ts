import { useEffect, useRef, useState } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch } from '../../hooks/useStore';
import { discardRecording, type RecordedAudio } from '../../store';

export type AudioHandler = (audio: RecordedAudio) => Promise<void>;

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
  const { haptics } = useDevice();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const retainedAudioRef = useRef<RecordedAudio | null>(null);
  // A recording outlasts the render that started it.
  const onRecordedRef = useRef(onRecorded);

  useEffect(() => {
    onRecordedRef.current = onRecorded;
  });

  async function submitAudio(audio: RecordedAudio): Promise<boolean> {
    setIsSubmitting(true);
    try {
      await onRecordedRef.current(audio);
      haptics.playFeedback('success');
      return true;
    } catch (error) {
      haptics.playFeedback('warning');
      retainedAudioRef.current = audio;
      setErrorMessage(getErrorMessage(error));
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
      dispatch(discardRecording(audio));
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
