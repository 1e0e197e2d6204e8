import { type ReactElement, useState } from 'react';
import {
  getErrorMessage,
  hasErrorCode,
  UserFacingError,
} from '../../api/errors';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { showErrorToast } from '../../components/toast';
import { useSessionManager } from '../../hooks/useSession';
import { useSubmission } from '../../hooks/useSubmission';

const CONFIRMATION_WORD = 'DELETE';

type Props = { onClose: () => void };

export function DeleteAccountDialog({ onClose }: Props): ReactElement {
  const sessionManager = useSessionManager();
  const { isSubmitting, error, submit } = useSubmission();
  const [text, setText] = useState('');
  const isConfirmed = text.trim().toUpperCase() === CONFIRMATION_WORD;

  async function deleteAccount(): Promise<void> {
    try {
      await sessionManager.deleteAccount();
    } catch (deletionError) {
      // The sign-in screen has replaced this dialog, as it does after a deletion.
      if (hasErrorCode(deletionError, 'session_expired')) {
        showErrorToast(
          new UserFacingError(
            'Your account wasn’t deleted. Sign in and try again.',
          ),
        );
      }
      throw deletionError;
    }
  }

  function handleCancel(): void {
    if (!isSubmitting) {
      onClose();
    }
  }

  return (
    <Dialog
      title="Delete your account?"
      message="This erases all your clients, notes, tasks and recordings. It can’t be undone."
      errorMessage={error === null ? null : getErrorMessage(error)}
      confirmLabel={error === null ? 'Delete' : 'Try again'}
      isDestructive
      isConfirmDisabled={!isConfirmed}
      isLoading={isSubmitting}
      onConfirm={() => submit(deleteAccount)}
      onCancel={handleCancel}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Dialog>
  );
}
