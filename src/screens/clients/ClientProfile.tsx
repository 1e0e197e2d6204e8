import type { Client } from '@curbnote/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GUTTER } from '../../theme';
import { formatTimeSince } from '../../utils/dates';
import { FactSection } from './FactSection';
import { KeyFactsCard } from './KeyFactsCard';

type Props = { client: Client; now: Date; onRequestBrief: () => void };

/** The client's name and current facts. */
export function ClientProfile({
  client,
  now,
  onRequestBrief,
}: Props): ReactElement {
  const aliases = [...new Set(client.aliases)].filter(
    alias => alias !== client.name,
  );
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.nameColumn}>
          <AppText role="heading" variant="greeting" selectable>
            {client.name}
          </AppText>
          {aliases.length > 0 && (
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              Also known as {aliases.join(', ')}
            </AppText>
          )}
          <AppText variant="caption" color="textMuted">
            Updated {formatTimeSince(client.updatedAt, now)}
          </AppText>
        </View>
        <Button
          label="Brief me"
          icon="chatbubble-outline"
          shape="pill"
          onPress={onRequestBrief}
        />
      </View>
      <View style={styles.card}>
        <KeyFactsCard client={client} now={now} />
      </View>
      <FactSection client={client} factKey="preference" />
      <FactSection client={client} factKey="other" />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER.row,
    paddingTop: 8,
    paddingBottom: 16,
  },
  nameColumn: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  card: { paddingHorizontal: GUTTER.screen },
});
