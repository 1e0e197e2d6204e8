import type { ReactElement } from 'react';
import { useSubmission } from '../../hooks/useSubmission';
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
  const { isSubmitting, errorMessage, runAction } = useSubmission();

  async function confirmAndClose(): Promise<void> {
    await onConfirm();
    onClose();
  }

  return (
    <Dialog
      {...dialogProps}
      errorMessage={errorMessage}
      isLoading={isSubmitting}
      onConfirm={() => runAction(confirmAndClose)}
      onCancel={onClose}
    />
  );
}
