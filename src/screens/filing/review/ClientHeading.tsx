import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { ReviewCard } from '../draft/reviewCards';
import { ReviewReason } from './ReviewReason';

type Props = { card: ReviewCard; accessory: ReactNode };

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

export function ClientHeading({ card, accessory }: Props): ReactElement {
  const reviewReason = getReviewReason(card);
  return (
    <View style={styles.heading}>
      <View style={styles.textColumn}>
        <AppText role="heading" variant="title">
          {getHeading(card)}
        </AppText>
        {reviewReason !== null && <ReviewReason reason={reviewReason} />}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  textColumn: { flex: 1, paddingVertical: 4 },
});
