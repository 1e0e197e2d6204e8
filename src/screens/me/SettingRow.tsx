import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { DetailRow } from '../../components/DetailRow';
import type { IconName } from '../../components/Icon';

type Props = {
  icon: IconName;
  label: string;
  value?: string;
  /** A consequence of `value` that needs attention. */
  warning?: string;
  onPress?: () => void;
};

export function SettingRow({
  value,
  warning,
  ...rowProps
}: Props): ReactElement {
  return (
    <DetailRow
      {...rowProps}
      accessibilityLabel={[rowProps.label, value, warning]
        .filter(Boolean)
        .join(', ')}
      accessory={
        value ? (
          <AppText color="textMuted" style={styles.value}>
            {value}
          </AppText>
        ) : null
      }
    >
      {warning ? (
        <AppText variant="caption" color="warning">
          {warning}
        </AppText>
      ) : null}
    </DetailRow>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '35%', textAlign: 'right' },
});
