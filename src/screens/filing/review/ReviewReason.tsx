import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/primitives/AppText';
import { Icon } from '../../../components/primitives/Icon';

/** The reason why a client, an amount or a date is flagged. */
export function ReviewReason({ reason }: { reason: string }): ReactElement {
  return (
    <View style={styles.reason}>
      <Icon name="alert-circle" size={16} color="warning" />
      <AppText variant="caption" color="warning" style={styles.text}>
        {reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', gap: 4, marginTop: 2 },
  text: { flex: 1 },
});
