import type { FactDetail } from '@curbnote/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailCard } from '../../components/layout/DetailCard';
import { AppText } from '../../components/primitives/AppText';
import { Badge } from '../../components/status/Badge';
import { FactVersionRow } from './FactVersionRow';

type Props = { fact: FactDetail; now: Date };

export function FactHistoryCard({ fact, now }: Props): ReactElement {
  return (
    <DetailCard caption="History">
      {fact.versions.map(version => {
        const isCurrent = version.id === fact.currentVersionId;
        const isReverted = version.revertedAt !== null;
        return (
          <View key={version.id} testID="fact-version">
            <FactVersionRow version={version} now={now} hasExcerpt={!isCurrent}>
              <View style={styles.valueLine}>
                <AppText
                  variant="bodyStrong"
                  color={isReverted ? 'textMuted' : 'text'}
                  style={[styles.value, isReverted && styles.revertedValue]}
                >
                  {version.value}
                </AppText>
                {isCurrent && <Badge label="Current" />}
                {isReverted && <Badge label="Filing undone" />}
              </View>
            </FactVersionRow>
          </View>
        );
      })}
    </DetailCard>
  );
}

const styles = StyleSheet.create({
  valueLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  value: { flexShrink: 1 },
  revertedValue: { textDecorationLine: 'line-through' },
});
