import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSessionManager } from '../../hooks/useSession';
import { useSubmission } from '../../hooks/useSubmission';
import { TextField } from '../forms/TextField';
import { Dialog } from '../overlays/Dialog';

const CONFIRMATION_WORD = 'DELETE';

type Props = { onClose: () => void };

export function DeleteAccountDialog({ onClose }: Props): ReactElement {
  const sessionManager = useSessionManager();
  const { isSubmitting, errorMessage, runAction } = useSubmission();
  const [text, setText] = useState('');
  const isConfirmed = text.trim().toUpperCase() === CONFIRMATION_WORD;

  function deleteAccount(): void {
    // On a small phone the keyboard leaves no room for an error message.
    Keyboard.dismiss();
    runAction(sessionManager.deleteAccount);
  }

  return (
    <Dialog
      title="Delete your account?"
      message="This erases all your clients, notes, tasks and recordings. It can’t be undone."
      errorMessage={errorMessage}
      confirmLabel={errorMessage === null ? 'Delete' : 'Try again'}
      isDestructive
      isConfirmDisabled={!isConfirmed}
      isLoading={isSubmitting}
      onConfirm={deleteAccount}
      onCancel={onClose}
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
