import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { SIZE, usePalette } from '../../theme';
import { formatDay, formatTime } from '../../utils/dates';
import type { DateTimePickerProps } from '../DeviceServices';

function AndroidPicker({
  mode,
  value,
  onValueChange,
  accessibilityLabel,
}: DateTimePickerProps): ReactElement {
  const label =
    mode === 'date' ? formatDay(value, new Date()) : formatTime(value);

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => onValueChange(date),
    });
  }

  return (
    <Chip
      shape="field"
      label={label}
      accessibilityLabel={`${accessibilityLabel}, ${label}`}
      onPress={openDialog}
    />
  );
}

/** The system's compact picker is itself a chip that opens a popover. */
function IosPicker({
  onValueChange,
  ...props
}: DateTimePickerProps): ReactElement {
  const palette = usePalette();
  return (
    <NativePicker
      {...props}
      display="compact"
      accentColor={palette.link}
      onValueChange={(_event, date) => onValueChange(date)}
      style={styles.iosPicker}
    />
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidPicker {...props} />
  ) : (
    <IosPicker {...props} />
  );
}

const styles = StyleSheet.create({
  iosPicker: { minHeight: SIZE.touchTarget },
});
