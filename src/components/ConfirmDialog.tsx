import { type ReactElement, useState } from 'react';
import { getErrorMessage } from '../api/errors';
import { Dialog } from './Dialog';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => Promise<unknown>;
  /** Called on cancel, and after `onConfirm` has resolved. */
  onClose: () => void;
};

/** A Dialog that stays open while `onConfirm` runs, and shows why it failed. */
export function ConfirmDialog({
  onConfirm,
  onClose,
  ...dialogProps
}: Props): ReactElement {
  const [isLoading, setIsLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handleConfirm(): Promise<void> {
    setIsLoading(true);
    setErrorMessage(null);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setIsLoading(false);
    }
  }

  function handleCancel(): void {
    if (!isLoading) {
      onClose();
    }
  }

  return (
    <Dialog
      {...dialogProps}
      errorMessage={errorMessage}
      isLoading={isLoading}
      onConfirm={handleConfirm}
      onCancel={handleCancel}
    />
  );
}
