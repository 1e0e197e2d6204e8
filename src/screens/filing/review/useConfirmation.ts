import { hasErrorCode, UserFacingError } from '../../../api/errors';
import { useDevice } from '../../../device/DeviceContext';
import { useAppDispatch } from '../../../hooks/useStore';
import { useSubmission } from '../../../hooks/useSubmission';
import { confirmNote } from '../../../store';
import { buildConfirmedProposals } from '../draft/confirmation';
import type { ReviewCard } from '../draft/reviewCards';

const CONFLICT_MESSAGE =
  'Not saved yet: your records changed while you were reviewing. Your edits are kept. Check it and confirm again.';

export type Confirmation = {
  isSubmitting: boolean;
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
  const submission = useSubmission();

  async function sendCards(): Promise<void> {
    try {
      await dispatch(confirmNote(noteId, buildConfirmedProposals(cards)));
      haptics.playFeedback('success');
    } catch (error) {
      if (hasErrorCode(error, 'stale_proposal', 'not_found', 'wrong_status')) {
        await refetchCards();
        throw new UserFacingError(CONFLICT_MESSAGE);
      }
      throw error;
    }
  }

  return {
    isSubmitting: submission.isSubmitting,
    errorMessage: submission.errorMessage,
    confirmCards: () => submission.runAction(sendCards),
  };
}
