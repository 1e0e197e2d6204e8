import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { InlineBanner } from '../../components/status/InlineBanner';
import { useDevice } from '../../device/DeviceContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectReminderPermission } from '../../store';

type Props = { style?: StyleProp<ViewStyle> };

/** Links to the system setting that blocks or delays reminders, if there is one. */
export function ReminderPermissionBanner({
  style,
}: Props): ReactElement | null {
  const { reminders } = useDevice();
  const { status, allowsExactAlarms } = useAppSelector(
    selectReminderPermission,
  );
  if (status === 'denied') {
    return (
      <InlineBanner
        tone="warning"
        icon="notifications-off-outline"
        message="Notifications are off, so you won’t get reminders."
        action={{
          label: 'Settings',
          onPress: reminders.openNotificationSettings,
        }}
        style={style}
      />
    );
  }
  if (status === 'granted' && !allowsExactAlarms) {
    return (
      <InlineBanner
        tone="warning"
        icon="alarm-outline"
        message="Reminders may be late. Allow alarms to get them on time."
        action={{ label: 'Settings', onPress: reminders.openAlarmSettings }}
        style={style}
      />
    );
  }
  return null;
}
