import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailCard } from '../../components/layout/DetailCard';
import { DetailRow } from '../../components/layout/DetailRow';
import { useAppSelector } from '../../hooks/useStore';
import { selectReviewCount } from '../../store';
import { GUTTER } from '../../theme';
import { formatReviewCount } from './formatReviewCount';

type Props = { onPress: () => void };

export function ReviewCountCard({ onPress }: Props): ReactElement | null {
  const reviewCount = useAppSelector(selectReviewCount);
  if (reviewCount === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <DetailCard>
        <DetailRow
          icon="file-tray-full-outline"
          label={formatReviewCount(reviewCount)}
          onPress={onPress}
        />
      </DetailCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER.screen, paddingTop: 12 },
});
