import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { IconButton } from '../../../components/controls/IconButton';
import { AppText } from '../../../components/primitives/AppText';
import { SIZE, usePalette } from '../../../theme';
import type { ReviewCard } from '../draft/reviewCards';
import { ReviewReason } from './ReviewReason';

type Props = {
  card: ReviewCard;
  isLoading: boolean;
  onChangeClient: () => void;
  /** Set when the heading names a new client. */
  onEditName?: () => void;
};

function getHeading(card: ReviewCard): string {
  const { client, clientMatch, isChosenByAgent } = card;
  switch (client?.kind) {
    case 'existing':
      return client.name;
    case 'new':
      return `New client: ${client.name}${isChosenByAgent ? '' : '?'}`;
    case 'none':
      return 'No client';
  }
  switch (clientMatch.status) {
    case 'ambiguous':
      return `Which ${clientMatch.name}?`;
    case 'new':
      return `New client: ${clientMatch.name}?`;
    default:
      return 'Who is this about?';
  }
}

function getReviewReason(card: ReviewCard): string | null {
  const matchReason = card.isChosenByAgent
    ? null
    : card.clientMatch.reviewReason;
  return matchReason ?? (card.client === null ? 'This needs a client' : null);
}

export function ClientHeading({
  card,
  isLoading,
  onChangeClient,
  onEditName,
}: Props): ReactElement {
  const palette = usePalette();
  const reviewReason = getReviewReason(card);
  return (
    <View style={styles.heading}>
      <View style={styles.textColumn}>
        <AppText role="heading" variant="title">
          {getHeading(card)}
        </AppText>
        {reviewReason !== null && <ReviewReason reason={reviewReason} />}
      </View>
      {isLoading && (
        <ActivityIndicator aria-label="Changing client" color={palette.text} />
      )}
      {card.client?.kind === 'existing' && (
        <Chip
          label="Change"
          accessibilityLabel={`Change client ${card.client.name}`}
          onPress={onChangeClient}
        />
      )}
      {onEditName && (
        <IconButton
          icon="create-outline"
          iconSize={18}
          accessibilityLabel="Edit name"
          onPress={onEditName}
          style={styles.editButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  textColumn: { flex: 1, paddingVertical: 8 },
  editButton: { marginRight: -12 },
});
