import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailCard } from '../layout/DetailCard';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';

export type Statement = { icon: IconName; title: string; body: string };

type Props = { statements: Statement[] };

export function StatementCard({ statements }: Props): ReactElement {
  return (
    <DetailCard shape="settings">
      {statements.map(({ icon, title, body }) => (
        <View key={title} style={styles.row}>
          <Icon name={icon} />
          <View style={styles.textColumn}>
            <AppText role="heading" variant="bodyStrong">
              {title}
            </AppText>
            <AppText variant="callout" color="textMuted">
              {body}
            </AppText>
          </View>
        </View>
      ))}
    </DetailCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 14 },
  textColumn: { flex: 1, gap: 2 },
});
