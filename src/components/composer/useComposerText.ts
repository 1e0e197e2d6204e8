import type { ZodString } from 'zod';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDraft } from '../../hooks/useDraft';
import { useSubmission } from '../../hooks/useSubmission';

export type ComposerTextOptions = {
  draftKey: string;
  /** Trims the text and limits its length. */
  schema: ZodString;
  /** The draft is cleared when this resolves, and kept when it rejects. */
  onSend: (text: string) => Promise<void> | void;
};

type ComposerText = {
  text: string;
  isValid: boolean;
  errorMessage: string | null;
  changeText: (text: string) => void;
  sendText: () => Promise<void>;
};

function getLimitMessage(schema: ZodString, text: string): string | null {
  const issue = schema.safeParse(text).error?.issues[0];
  if (issue?.code !== 'too_big') {
    return null;
  }
  const length = text.trim().length.toLocaleString('en-US');
  return `${issue.message} This one has ${length}.`;
}

export function useComposerText({
  draftKey,
  schema,
  onSend,
}: ComposerTextOptions): ComposerText {
  const [text, setText] = useDraft(draftKey);
  const {
    errorMessage: sendErrorMessage,
    runAction,
    clearError,
  } = useSubmission();
  const limitMessage = getLimitMessage(schema, text);
  const errorMessage = limitMessage ?? sendErrorMessage;

  useAnnouncement(errorMessage);

  function changeText(nextText: string): void {
    clearError();
    setText(nextText);
  }

  async function sendText(): Promise<void> {
    const result = schema.safeParse(text);
    if (result.success) {
      await runAction(async () => {
        await onSend(result.data);
        setText('');
      });
    }
  }

  return {
    text,
    isValid: text.trim() !== '' && limitMessage === null,
    errorMessage,
    changeText,
    sendText,
  };
}
