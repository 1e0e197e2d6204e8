import type { Client } from '@curbnote/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/primitives/AppText';
import { GUTTER } from '../../theme';
import { formatTimeSince } from '../../utils/dates';
import { FactSection } from './FactSection';
import { KeyFactsCard } from './KeyFactsCard';

type Props = {
  client: Client;
  now: Date;
  onRequestBrief: () => void;
  onAddNote: () => void;
};

/** The client's name and current facts. */
export function ClientProfile({
  client,
  now,
  onRequestBrief,
  onAddNote,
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
        <View style={styles.actions}>
          <Button
            label="Brief me"
            icon="chatbubble-outline"
            shape="pill"
            onPress={onRequestBrief}
            style={styles.action}
          />
          <Button
            label="New note"
            icon="create-outline"
            variant="secondary"
            shape="pill"
            onPress={onAddNote}
            style={styles.action}
          />
        </View>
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
    gap: 12,
    paddingHorizontal: GUTTER.row,
    paddingTop: 8,
    paddingBottom: 16,
  },
  nameColumn: { gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
  card: { paddingHorizontal: GUTTER.screen },
});
