import { Linking } from 'react-native';
import type { SystemSettings } from '../DeviceServices';

export const systemSettings: SystemSettings = {
  // A formatter keeps the time zone that it was created in.
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  openAppSettings: () => Linking.openSettings(),
};
