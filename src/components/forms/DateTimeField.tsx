import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { Chip } from '../controls/Chip';
import { IconButton } from '../controls/IconButton';

const DEFAULT_HOUR = 9;

type Props = {
  /** Names the chips for screen readers: "Due" gives "Due date" and "Due time". */
  label: string;
  /** An ISO 8601 instant. With null, the field offers to add one. */
  value: string | null;
  onChange: (value: string) => void;
  /** Shows a button that removes the value. */
  onClear?: () => void;
};

function getDefaultInstant(): string {
  return setHours(
    startOfDay(addDays(new Date(), 1)),
    DEFAULT_HOUR,
  ).toISOString();
}

export function DateTimeField({
  label,
  value,
  onChange,
  onClear,
}: Props): ReactElement {
  const { DateTimePicker } = useDevice();
  if (value === null) {
    return (
      <View style={styles.field}>
        <Chip
          shape="field"
          icon="add"
          label={`Add ${label.toLowerCase()} date`}
          onPress={() => onChange(getDefaultInstant())}
        />
      </View>
    );
  }
  return (
    <View style={styles.field}>
      {(['date', 'time'] as const).map(mode => (
        <DateTimePicker
          key={mode}
          mode={mode}
          value={new Date(value)}
          onValueChange={date => onChange(date.toISOString())}
          accessibilityLabel={`${label} ${mode}`}
        />
      ))}
      {onClear && (
        <IconButton
          icon="close-circle"
          accessibilityLabel={`Remove ${label.toLowerCase()} date`}
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  clearButton: { marginHorizontal: -6 },
});
