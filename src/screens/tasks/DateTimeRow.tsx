import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { AppText } from '../../components/primitives/AppText';

type Props = ComponentProps<typeof DateTimeField> & {
  /** The visible text. Defaults to `label`. */
  title?: string;
  errorMessage?: string;
};

/** A row of a DetailCard. The chips wrap under the title when both do not fit. */
export function DateTimeRow({
  title,
  errorMessage,
  ...fieldProps
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppText style={styles.title}>{title ?? fieldProps.label}</AppText>
      <View style={styles.field}>
        <DateTimeField {...fieldProps} />
      </View>
      {errorMessage ? (
        <AppText
          aria-live="polite"
          variant="caption"
          color="danger"
          style={styles.errorMessage}
        >
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingVertical: 4,
  },
  title: { paddingVertical: 6 },
  field: { maxWidth: '100%' },
  errorMessage: { width: '100%', paddingBottom: 8 },
});
