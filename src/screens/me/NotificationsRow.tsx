import type { ReactElement } from 'react';
import { showErrorToast } from '../../components/overlays/toast';
import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  requestReminderPermission,
  selectReminderPermission,
} from '../../store';
import { SettingRow } from './SettingRow';

type RowState = {
  value: string;
  warning?: string;
  action: () => Promise<void>;
};

export function NotificationsRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { reminders } = useDevice();
  const { status, allowsExactAlarms } = useAppSelector(
    selectReminderPermission,
  );

  function getRowState(): RowState {
    if (status === 'undetermined') {
      return {
        value: 'Turn on',
        action: () => dispatch(requestReminderPermission()),
      };
    }
    if (status === 'denied') {
      return {
        value: 'Off',
        warning: 'Turn on in Settings to get reminders.',
        action: reminders.openNotificationSettings,
      };
    }
    if (!allowsExactAlarms) {
      return {
        value: 'On',
        warning: 'Reminders may be late. Allow alarms in Settings.',
        action: reminders.openAlarmSettings,
      };
    }
    return { value: 'On', action: reminders.openNotificationSettings };
  }

  const { action, ...rowProps } = getRowState();
  return (
    <SettingRow
      {...rowProps}
      icon="notifications-outline"
      label="Notifications"
      onPress={() => action().catch(showErrorToast)}
    />
  );
}
