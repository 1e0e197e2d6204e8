import type { ComponentType } from 'react';
import type { AudioPlayer } from './AudioPlayer';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Recorder } from './Recorder';
import type { Reminders } from './Reminders';
import type { TokenStore } from './TokenStore';
import type { Unsubscribe } from './types';

export type NetworkMonitor = {
  /** Calls `listener` with the current state, and then on each change. */
  subscribeToConnection: (listener: (isOnline: boolean) => void) => Unsubscribe;
};

export type AppLifecycle = {
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribeToForeground: (
    listener: (isForeground: boolean) => void,
  ) => Unsubscribe;
};

export type Haptics = {
  playFeedback: (kind: 'impact' | 'success' | 'warning') => void;
};

export type SystemSettings = {
  /** The phone's IANA time zone, read anew on each call. */
  getTimeZone: () => string;
  openAppSettings: () => Promise<void>;
};

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  /** Receives `value` with the picked date or time. Not called on cancel. */
  onValueChange: (value: Date) => void;
  accessibilityLabel: string;
};

/** Everything that needs native code. The entry point hands it to <App>. */
export type DeviceServices = {
  appLifecycle: AppLifecycle;
  audioPlayer: AudioPlayer;
  haptics: Haptics;
  networkMonitor: NetworkMonitor;
  recorder: Recorder;
  reminders: Reminders;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
  tokenStore: TokenStore;
  /** A chip that shows `value` and opens the platform's picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
