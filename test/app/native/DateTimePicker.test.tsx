import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from '../../../src/device/native/DateTimePicker';

const VALUE = new Date(2027, 0, 15, 10, 0);
const PICKED_VALUE = new Date(2027, 0, 15, 14, 30);

function renderTimePicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onValueChange = jest.fn();
  render(
    <DateTimePicker
      mode="time"
      value={VALUE}
      onValueChange={onValueChange}
      accessibilityLabel="Due time"
    />,
  );
  return onValueChange;
}

function openAndroidDialog() {
  const openDialog = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation();
  fireEvent.press(screen.getByRole('button', { name: 'Due time, 10:00 AM' }));
  return openDialog.mock.lastCall[0];
}

describe('on Android', () => {
  test('opens the dialog at the current value', () => {
    renderTimePicker('android');
    expect(openAndroidDialog()).toMatchObject({ mode: 'time', value: VALUE });
  });

  test('reports the picked value', () => {
    const onValueChange = renderTimePicker('android');
    openAndroidDialog().onValueChange({}, PICKED_VALUE);
    expect(onValueChange).toHaveBeenCalledWith(PICKED_VALUE);
  });

  test('does not use onChange, which also fires on cancel', () => {
    renderTimePicker('android');
    expect(openAndroidDialog()).not.toHaveProperty('onChange');
  });
});

describe('on iOS', () => {
  test('reports the picked value', () => {
    const onValueChange = renderTimePicker('ios');
    fireEvent(screen.getByLabelText('Due time'), 'change', {
      nativeEvent: { timestamp: PICKED_VALUE.getTime() },
    });
    expect(onValueChange).toHaveBeenCalledWith(PICKED_VALUE);
  });

  test('reports nothing when the popover is dismissed', () => {
    const onValueChange = renderTimePicker('ios');
    screen.getByLabelText('Due time').props.onPickerDismiss();
    expect(onValueChange).not.toHaveBeenCalled();
  });
});
