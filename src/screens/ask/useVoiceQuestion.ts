import { type AskQuestionBody, questionTextSchema } from '@curbnote/common';
import { useState } from 'react';
import { hasErrorCode } from '../../api/errors';
import { showErrorToast } from '../../components/overlays/toast';
import {
  useVoiceRecorder,
  type VoiceRecorder,
} from '../../components/voice/useVoiceRecorder';
import { useAppDispatch } from '../../hooks/useStore';
import {
  deleteAudioFile,
  markFileTemporary,
  type RecordedAudio,
  transcribeRecording,
  updateDraft,
} from '../../store';
import { QUESTION_DRAFT_KEY } from './useConversation';

type VoiceQuestion = {
  voiceRecorder: VoiceRecorder;
  /** The uploaded fraction, from 0 to 1, until the transcript arrives. */
  uploadProgress: number | null;
};

/** Records a question, and passes its transcript to `onAsk`. */
export function useVoiceQuestion(
  onAsk: (question: AskQuestionBody) => void,
): VoiceQuestion {
  const dispatch = useAppDispatch();
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);

  function submitTranscript(transcript: string, recordingId: string): void {
    const result = questionTextSchema.safeParse(transcript);
    if (result.success) {
      onAsk({ text: result.data, recordingId });
    } else {
      // The composer shows the length limit's message for this draft.
      dispatch(
        updateDraft(QUESTION_DRAFT_KEY, text => `${text} ${transcript}`.trim()),
      );
    }
  }

  async function submitAudio(audio: RecordedAudio): Promise<void> {
    setUploadProgress(0);
    try {
      const transcript = await dispatch(
        transcribeRecording(audio, setUploadProgress),
      );
      submitTranscript(transcript, audio.recordingId);
    } catch (error) {
      if (!hasErrorCode(error, 'no_speech')) {
        // The recorder retains the audio and offers Retry.
        throw error;
      }
      showErrorToast(error);
    } finally {
      setUploadProgress(null);
    }
    await dispatch(deleteAudioFile(audio.fileName));
  }

  const voiceRecorder = useVoiceRecorder({
    onStart: audio => dispatch(markFileTemporary(audio.fileName)),
    onRecorded: submitAudio,
  });
  return { voiceRecorder, uploadProgress };
}
