import { Text } from 'react-native';
import { createEmitter } from './createEmitter';
import { TEST_TIME_ZONE } from './fakeClock';
import { createFakeRecorder } from './fakeRecorder';
import { createFakeReminders } from './fakeReminders';
import { createFakeStorage } from './fakeStorage';

/** Pick a value with `fireEvent(element, 'valueChange', date)`. */
function FakeDateTimePicker({ value, accessibilityLabel }) {
  return (
    <Text accessibilityLabel={accessibilityLabel}>{value.toISOString()}</Text>
  );
}

function createFakeTokenStore() {
  const tokenStore = {
    credentials: null,
    readCredentials: jest.fn(async () => tokenStore.credentials),
    writeCredentials: jest.fn(async credentials => {
      tokenStore.credentials = credentials;
    }),
    eraseCredentials: jest.fn(async () => {
      tokenStore.credentials = null;
    }),
  };
  return tokenStore;
}

function createFakeNetworkMonitor() {
  const changes = createEmitter();
  const networkMonitor = {
    isOnline: true,
    setOnline: isOnline => {
      networkMonitor.isOnline = isOnline;
      changes.emit(isOnline);
    },
    subscribeToConnection: listener => {
      // NetInfo reports the current state asynchronously.
      Promise.resolve().then(() => listener(networkMonitor.isOnline));
      return changes.subscribe(listener);
    },
  };
  return networkMonitor;
}

function createFakeAudioPlayer() {
  const audioPlayer = {
    /** `{ source, listener }` while playing. */
    playback: null,
    startPlayback: jest.fn(async (source, listener) => {
      audioPlayer.playback = { source, listener };
    }),
    stopPlayback: jest.fn(async () => {
      audioPlayer.playback = null;
    }),
  };
  return audioPlayer;
}

export function createFakeDevice() {
  const foregroundChanges = createEmitter();
  return {
    appLifecycle: {
      subscribeToForeground: foregroundChanges.subscribe,
      setForeground: foregroundChanges.emit,
    },
    audioPlayer: createFakeAudioPlayer(),
    haptics: { playFeedback: jest.fn() },
    networkMonitor: createFakeNetworkMonitor(),
    recorder: createFakeRecorder(),
    reminders: createFakeReminders(),
    storage: createFakeStorage(),
    systemSettings: {
      getTimeZone: jest.fn(() => TEST_TIME_ZONE),
      openAppSettings: jest.fn(async () => {}),
    },
    tokenStore: createFakeTokenStore(),
    DateTimePicker: FakeDateTimePicker,
  };
}
