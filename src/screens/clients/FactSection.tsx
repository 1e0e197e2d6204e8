import type { Client } from '@curbnote/common';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailCard } from '../../components/layout/DetailCard';
import { DetailRow } from '../../components/layout/DetailRow';
import { AppText } from '../../components/primitives/AppText';
import { GUTTER } from '../../theme';
import { ClientSectionHeader } from './ClientSectionHeader';
import { EmptySectionText } from './EmptySectionText';

/** Bounds how far the facts push the open tasks down. */
const COLLAPSED_FACT_COUNT = 6;

const LABELS_BY_KEY = {
  preference: {
    title: 'Preferences',
    addLabel: 'Add preference',
    emptyText: 'No preferences yet.',
  },
  other: {
    title: 'Other details',
    addLabel: 'Add detail',
    emptyText: 'No other details yet.',
  },
};

type Props = { client: Client; factKey: keyof typeof LABELS_BY_KEY };

export function FactSection({ client, factKey }: Props): ReactElement {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { emptyText, ...headerLabels } = LABELS_BY_KEY[factKey];
  const facts = client.facts.filter(fact => fact.key === factKey);
  // The "Show all" row is as tall as the one fact that it would hide.
  const isCollapsed = !isExpanded && facts.length > COLLAPSED_FACT_COUNT + 1;
  const visibleFacts = isCollapsed
    ? facts.slice(0, COLLAPSED_FACT_COUNT)
    : facts;

  function addFact(): void {
    // Otherwise the new fact could be among the hidden ones.
    setIsExpanded(true);
    navigation.navigate('NewFact', { clientId: client.id, factKey });
  }

  return (
    <>
      <ClientSectionHeader {...headerLabels} onAdd={addFact} />
      {facts.length === 0 && <EmptySectionText text={emptyText} />}
      {facts.length > 0 && (
        <View style={styles.card}>
          <DetailCard>
            {visibleFacts.map(fact => (
              <DetailRow
                key={fact.id}
                accessibilityLabel={`${fact.label}: ${fact.value}`}
                onPress={() =>
                  navigation.navigate('FactDetail', { factId: fact.id })
                }
              >
                <View style={styles.columns}>
                  <AppText
                    variant="caption"
                    color="textMuted"
                    style={styles.label}
                  >
                    {fact.label}
                  </AppText>
                  <AppText numberOfLines={3} style={styles.value}>
                    {fact.value}
                  </AppText>
                </View>
              </DetailRow>
            ))}
            {isCollapsed && (
              <DetailRow
                icon="chevron-down"
                label={`Show all ${facts.length}`}
                color="textMuted"
                hasChevron={false}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </DetailCard>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: GUTTER.screen },
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  label: { minWidth: 80, maxWidth: '100%', paddingTop: 3 },
  value: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
