import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/primitives/AppText';
import { InlineBanner } from '../../../components/status/InlineBanner';
import type { RequestState } from '../../../hooks/useApi';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsOnline } from '../../../store';
import { BAR_MAX_FONT_SCALE } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { getConfirmLabel, getValidationMessage } from '../draft/confirmation';
import type { ReviewCard } from '../draft/reviewCards';
import type { Confirmation } from './useConfirmation';

const LOAD_FAILURE_MESSAGE = 'Couldn’t check this against your latest records.';
const OFFLINE_MESSAGE = 'Needs connection. Confirm when you’re back online.';

type Props = {
  cards: ReviewCard[];
  flagCount: number;
  /**
   * Confirm waits for this request for the note, because a cached copy can
   * offer to create a client that another note has created since.
   */
  request: RequestState;
  confirmation: Confirmation;
  isAssigningClient: boolean;
};

/** Includes `flagCount`, because a flagged item can be scrolled out of view. */
function formatAccuracyNotice(flagCount: number): string {
  return flagCount === 0
    ? 'AI can be wrong. Check amounts and dates.'
    : `AI can be wrong. Check ${formatCount(flagCount, 'flagged item')}.`;
}

export function ConfirmFooter({
  cards,
  flagCount,
  request,
  confirmation,
  isAssigningClient,
}: Props): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const disabledReason = isOnline
    ? getValidationMessage(cards)
    : OFFLINE_MESSAGE;
  const hasLoadFailed = request.errorMessage !== null;
  const errorMessage = hasLoadFailed
    ? LOAD_FAILURE_MESSAGE
    : confirmation.errorMessage;
  const showsError = isOnline && errorMessage !== null;
  const isBlocked = disabledReason !== null;

  return (
    <>
      {showsError && (
        <InlineBanner
          tone="danger"
          message={errorMessage}
          action={
            hasLoadFailed
              ? { label: 'Retry', onPress: request.reloadData }
              : undefined
          }
        />
      )}
      {(isBlocked || !showsError) && (
        <AppText
          aria-live="polite"
          variant="caption"
          color={isBlocked || flagCount > 0 ? 'warning' : 'textMuted'}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.message}
        >
          {disabledReason ?? formatAccuracyNotice(flagCount)}
        </AppText>
      )}
      <Button
        label={getConfirmLabel(cards)}
        isLoading={confirmation.isSubmitting || request.isLoading}
        isDisabled={isBlocked || hasLoadFailed || isAssigningClient}
        onPress={confirmation.confirmCards}
      />
    </>
  );
}

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
});
