import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ChangeEvent, ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../src/components/controls/Chip';
import type { DateTimePickerProps } from '../../../src/device/DeviceServices';
import { formatDay, formatTime } from '../../../src/utils/dates';

export function DateTimePicker({
  mode,
  value,
  onValueChange,
  accessibilityLabel,
}: DateTimePickerProps): ReactElement {
  const inputValues = {
    date: format(value, 'yyyy-MM-dd'),
    time: format(value, 'HH:mm'),
  };

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.value !== '') {
      const newValues = { ...inputValues, [mode]: target.value };
      onValueChange(parseISO(`${newValues.date}T${newValues.time}`));
    }
  }

  return (
    <View>
      <div inert>
        <Chip
          shape="field"
          label={
            mode === 'date' ? formatDay(value, new Date()) : formatTime(value)
          }
          onPress={() => {}}
        />
      </div>
      <input
        className="picker-input"
        type={mode}
        max={mode === 'date' ? '2200-01-01' : undefined}
        aria-label={accessibilityLabel}
        value={inputValues[mode]}
        onChange={handleChange}
        onClick={event => event.currentTarget.showPicker()}
      />
    </View>
  );
}
