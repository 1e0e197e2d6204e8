import { useEffect, useRef, useState } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch } from '../../hooks/useStore';
import { deleteAudioFile, type RecordedAudio } from '../../store';
import { runBestEffort } from '../../utils/runBestEffort';

/** Takes ownership of the audio file, unless it rejects. */
export type AudioHandler = (audio: RecordedAudio) => Promise<void> | void;

export type AudioSubmission = {
  isSubmitting: boolean;
  /** Set while a recording is retained after a failed submission. */
  errorMessage: string | null;
  submitAudio: (audio: RecordedAudio) => Promise<void>;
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
  // A recording outlasts the render that started it.
  const onRecordedRef = useRef(onRecorded);

  useEffect(() => {
    onRecordedRef.current = onRecorded;
  });

  // The store does not know a retained file, so a sign-out would not erase it.
  useEffect(
    () => () => {
      const audio = retainedAudioRef.current;
      if (audio !== null) {
        runBestEffort('deleteFile', () => recorder.deleteFile(audio.fileName));
      }
    },
    [recorder],
  );

  async function submitAudio(audio: RecordedAudio): Promise<void> {
    setIsSubmitting(true);
    try {
      await onRecordedRef.current(audio);
      haptics.playFeedback('success');
    } catch (error) {
      retainedAudioRef.current = audio;
      setErrorMessage(getErrorMessage(error));
      haptics.playFeedback('warning');
    }
    setIsSubmitting(false);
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
