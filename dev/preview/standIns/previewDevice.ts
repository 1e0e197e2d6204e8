import type { DeviceServices } from '../../../src/device/DeviceServices';
import type { Unsubscribe } from '../../../src/device/types';
import { showPreviewNotice } from '../showPreviewNotice';
import { audioPlayer } from './audioPlayer';
import { DateTimePicker } from './DateTimePicker';
import { recorder } from './recorder';
import { reminders } from './reminders';
import { storage } from './storage';
import { tokenStore } from './tokenStore';

function subscribeToEvents(
  eventNames: string[],
  listener: () => void,
): Unsubscribe {
  eventNames.forEach(name => window.addEventListener(name, listener));
  return () =>
    eventNames.forEach(name => window.removeEventListener(name, listener));
}

export const previewDevice: DeviceServices = {
  appLifecycle: {
    subscribeToForeground: listener =>
      subscribeToEvents(['visibilitychange'], () => listener(!document.hidden)),
  },
  audioPlayer,
  haptics: { playFeedback: () => {} },
  networkMonitor: {
    subscribeToConnection(listener) {
      listener(navigator.onLine);
      return subscribeToEvents(['online', 'offline'], () =>
        listener(navigator.onLine),
      );
    },
  },
  recorder,
  reminders,
  storage,
  systemSettings: {
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    openAppSettings: async () =>
      showPreviewNotice("On a phone, this opens the app's settings."),
  },
  tokenStore,
  DateTimePicker,
};
