import { type AskQuestionBody, questionTextSchema } from '@curbnote/common';
import type { ReactElement } from 'react';
import { Composer } from '../../components/composer/Composer';
import { InlineBanner } from '../../components/status/InlineBanner';
import { QUESTION_DRAFT_KEY } from './useConversation';
import { useVoiceQuestion } from './useVoiceQuestion';

type Props = {
  isDisabled: boolean;
  onAsk: (question: AskQuestionBody) => void;
};

function formatUploadProgress(fraction: number): string {
  return fraction < 1
    ? `Sending your question… ${Math.round(fraction * 100)}%`
    : 'Transcribing…';
}

export function QuestionComposer({ isDisabled, onAsk }: Props): ReactElement {
  const { voiceRecorder, uploadProgress } = useVoiceQuestion(onAsk);
  return (
    <>
      {uploadProgress !== null && (
        <InlineBanner
          tone="neutral"
          icon="mic-outline"
          message={formatUploadProgress(uploadProgress)}
        />
      )}
      <Composer
        size="compact"
        draftKey={QUESTION_DRAFT_KEY}
        schema={questionTextSchema}
        label="Question"
        placeholder="Ask a question"
        sendLabel="Send question"
        isDisabled={isDisabled}
        voiceRecorder={voiceRecorder}
        onSend={text => onAsk({ text })}
      />
    </>
  );
}
