import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailRow } from '../../components/layout/DetailRow';
import { AppText } from '../../components/primitives/AppText';
import type { IconName } from '../../components/primitives/Icon';

type Props = {
  icon: IconName;
  label: string;
  value?: string;
  /** A consequence of `value` that needs attention. */
  warning?: string;
  onPress?: () => void;
};

export function SettingRow({
  label,
  value,
  warning,
  ...rowProps
}: Props): ReactElement {
  return (
    <DetailRow
      {...rowProps}
      accessibilityLabel={[label, value, warning].filter(Boolean).join(', ')}
    >
      <View style={styles.labelAndValue}>
        <AppText>{label}</AppText>
        {value ? <AppText color="textMuted">{value}</AppText> : null}
      </View>
      {warning ? (
        <AppText variant="caption" color="warning">
          {warning}
        </AppText>
      ) : null}
    </DetailRow>
  );
}

const styles = StyleSheet.create({
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
