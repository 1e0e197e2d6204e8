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
  changePermission: () => Promise<void>;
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
        changePermission: () => dispatch(requestReminderPermission()),
      };
    }
    if (status === 'denied') {
      return {
        value: 'Off',
        warning: 'Turn on in Settings to get reminders.',
        changePermission: reminders.openNotificationSettings,
      };
    }
    if (!allowsExactAlarms) {
      return {
        value: 'On',
        warning: 'Reminders may be late. Allow alarms in Settings.',
        changePermission: reminders.openAlarmSettings,
      };
    }
    return {
      value: 'On',
      changePermission: reminders.openNotificationSettings,
    };
  }

  const { changePermission, ...rowProps } = getRowState();
  return (
    <SettingRow
      {...rowProps}
      icon="notifications-outline"
      label="Notifications"
      onPress={() => changePermission().catch(showErrorToast)}
    />
  );
}
