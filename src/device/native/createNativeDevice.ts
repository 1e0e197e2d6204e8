import type { DeviceServices } from '../DeviceServices';
import { appLifecycle } from './appLifecycle';
import { createAudioPlayer } from './audioPlayer';
import { DateTimePicker } from './DateTimePicker';
import { haptics } from './haptics';
import { createInstallationFlags } from './installationFlags';
import { createNetworkMonitor } from './networkMonitor';
import { createRecorder } from './recorder';
import { createReminders } from './reminders';
import { storage } from './storage';
import { systemSettings } from './systemSettings';
import { createTokenStore } from './tokenStore';

export function createNativeDevice(): DeviceServices {
  const flags = createInstallationFlags(storage);
  return {
    appLifecycle,
    audioPlayer: createAudioPlayer(),
    haptics,
    networkMonitor: createNetworkMonitor(appLifecycle),
    recorder: createRecorder(flags),
    reminders: createReminders(flags),
    storage,
    systemSettings,
    tokenStore: createTokenStore(flags),
    DateTimePicker,
  };
}
