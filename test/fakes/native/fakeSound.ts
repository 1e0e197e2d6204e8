import { dirname } from 'node:path';
import { setImmediate as waitForNextTick } from 'node:timers/promises';
import { fakeFileSystem } from './fakeBlobUtil';

/** A react-native-nitro-sound instance, whose start is slower than its stop. */
export function createFakeSound() {
  let previousUri = 'recorder already stopped';
  const sound = {
    recordingUri: null,
    playingPath: null,
    emitRecordProgress: null,
    emitPlayProgress: null,
    emitPlayEnd: null,

    startRecorder: jest.fn(async path => {
      await waitForNextTick();
      if (!fakeFileSystem.paths.has(dirname(path))) {
        throw new Error("Directory doesn't exist");
      }
      fakeFileSystem.paths.add(path);
      sound.recordingUri = `file://${path}`;
      return sound.recordingUri;
    }),
    stopRecorder: jest.fn(async () => {
      previousUri = sound.recordingUri ?? previousUri;
      sound.recordingUri = null;
      return previousUri;
    }),
    startPlayer: jest.fn(async path => {
      await waitForNextTick();
      if (!fakeFileSystem.paths.has(path)) {
        throw new Error(`Audio file does not exist at path: ${path}`);
      }
      sound.playingPath = path;
    }),
    stopPlayer: async () => (sound.playingPath = null),

    setSubscriptionDuration: () => {},
    addRecordBackListener: listener => (sound.emitRecordProgress = listener),
    removeRecordBackListener: () => (sound.emitRecordProgress = null),
    addPlayBackListener: listener => (sound.emitPlayProgress = listener),
    removePlayBackListener: () => (sound.emitPlayProgress = null),
    addPlaybackEndListener: listener => (sound.emitPlayEnd = listener),
    removePlaybackEndListener: () => (sound.emitPlayEnd = null),
  };
  return sound;
}
