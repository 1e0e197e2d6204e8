import { useRef, useState } from 'react';
import { getErrorMessage } from '../api/errors';

type Action = () => Promise<unknown>;

export type Submission = {
  isSubmitting: boolean;
  /** What the last action threw, or null. */
  error: unknown;
  /** The message of `error` for the agent, or null. */
  errorMessage: string | null;
  /** Runs `action`, unless one is running. Never rejects. */
  runAction: (action: Action) => Promise<void>;
  clearError: () => void;
};

/** The progress and the error of an action that the agent starts with a tap. */
export function useSubmission(): Submission {
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function runAction(action: Action): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsSubmitting(true);
    setError(null);
    try {
      await action();
    } catch (actionError) {
      setError(actionError);
    } finally {
      isRunningRef.current = false;
      setIsSubmitting(false);
    }
  }

  return {
    isSubmitting,
    error,
    errorMessage: error === null ? null : getErrorMessage(error),
    runAction,
    clearError: () => setError(null),
  };
}
