import { setPasswordBodySchema } from '@curbnote/common';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { hasErrorCode } from '../../api/errors';
import { useSessionManager } from '../../hooks/useSession';
import { useAppDispatch } from '../../hooks/useStore';
import { type Submission, useSubmission } from '../../hooks/useSubmission';
import { setPassword } from '../../store';
import { type CodeRequest, useCodeRequest } from './useCodeRequest';

const formSchema = setPasswordBodySchema.pick({ newPassword: true });

type PasswordReset = {
  control: Control<{ newPassword: string }>;
  submission: Submission;
  /** Set while the server needs an emailed code. */
  codeRequest: CodeRequest | null;
  submitPassword: () => void;
  submitCode: (code: string) => Promise<void>;
};

/**
 * Sets a password without the current one. The server allows that only shortly
 * after a code sign-in, so a refusal leads to a code, and then to a second try.
 */
export function usePasswordReset(
  email: string,
  onSaved: () => void,
): PasswordReset {
  const dispatch = useAppDispatch();
  const sessionManager = useSessionManager();
  const codeRequest = useCodeRequest();
  const submission = useSubmission();
  const [isCodeRequired, setIsCodeRequired] = useState(false);
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { newPassword: '' },
  });

  async function savePasswordOrRequestCode(): Promise<void> {
    try {
      await dispatch(setPassword(getValues()));
      onSaved();
    } catch (error) {
      if (!hasErrorCode(error, 'wrong_credentials')) {
        throw error;
      }
      await codeRequest.requestCode(email);
      setIsCodeRequired(true);
    }
  }

  async function submitCode(code: string): Promise<void> {
    // `dispatch` belongs to the session that this call closes.
    const store = await sessionManager.reauthenticateSession({ email, code });
    await submission.runAction(async () => {
      try {
        await store.dispatch(setPassword(getValues()));
        onSaved();
      } catch (error) {
        // The code is consumed, and a retry no longer needs one.
        setIsCodeRequired(false);
        throw error;
      }
    });
  }

  return {
    control,
    submission,
    codeRequest: isCodeRequired ? codeRequest : null,
    submitPassword: handleSubmit(() =>
      submission.runAction(savePasswordOrRequestCode),
    ),
    submitCode,
  };
}
