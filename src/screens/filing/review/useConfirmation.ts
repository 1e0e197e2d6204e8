import { useState } from 'react';
import { getErrorMessage, hasErrorCode } from '../../../api/errors';
import { useDevice } from '../../../device/DeviceContext';
import { useAppDispatch } from '../../../hooks/useStore';
import { confirmNote } from '../../../store';
import { buildConfirmedProposals } from '../draft/confirmation';
import type { ReviewCard } from '../draft/reviewCards';

const CONFLICT_MESSAGE =
  'Not saved yet: your records changed while you were reviewing. Your edits are kept. Check it and confirm again.';

export type Confirmation = {
  isPending: boolean;
  errorMessage: string | null;
  /** Never rejects. */
  confirmCards: () => Promise<void>;
};

/** `refetchCards` runs when the server refuses `cards` as outdated. */
export function useConfirmation(
  noteId: string,
  cards: ReviewCard[],
  refetchCards: () => Promise<unknown>,
): Confirmation {
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  /** Resolves with the message to show. */
  async function recoverFromError(error: unknown): Promise<string> {
    return hasErrorCode(error, 'stale_proposal', 'not_found', 'wrong_status')
      ? refetchCards().then(() => CONFLICT_MESSAGE, getErrorMessage)
      : getErrorMessage(error);
  }

  async function confirmCards(): Promise<void> {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await dispatch(confirmNote(noteId, buildConfirmedProposals(cards)));
      haptics.playFeedback('success');
    } catch (error) {
      setErrorMessage(await recoverFromError(error));
    }
    setIsPending(false);
  }

  return { isPending, errorMessage, confirmCards };
}
