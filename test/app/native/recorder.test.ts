import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import { createRecorder } from '../../../src/device/native/recorder';
import {
  fakeBlobUtil,
  fakeFileSystem,
  listFiles,
  resetFakeBlobUtil,
} from '../../fakes/native/fakeBlobUtil';
import { createFakeInstallationFlags } from '../../fakes/native/fakeInstallationFlags';
import { createFakeSound } from '../../fakes/native/fakeSound';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock(
  'react-native-blob-util',
  () => require('../../fakes/native/fakeBlobUtil').fakeBlobUtil,
);
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const onProgress = jest.fn();
let sound;
let recorder;

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  resetFakeBlobUtil();
  sound = createFakeSound();
  createSound.mockReturnValue(sound);
  recorder = createRecorder(createFakeInstallationFlags());
});

async function recordFile(recordingId) {
  await recorder.startRecording(recordingId, onProgress);
  return recorder.stopRecording();
}

describe('recording', () => {
  test('returns the file name without its directory', async () => {
    expect(await recordFile('first')).toBe('first.m4a');
  });

  test('returns the new file when stop arrives before start has resolved', async () => {
    await recordFile('first');
    recorder.startRecording('second', onProgress);
    expect(await recorder.stopRecording()).toBe('second.m4a');
  });

  test('turns the microphone off when stop arrives before start has resolved', async () => {
    await Promise.all([
      recorder.startRecording('first', onProgress),
      recorder.stopRecording(),
    ]);
    expect(sound.recordingUri).toBeNull();
  });

  test('returns null for a repeated stop', async () => {
    await recordFile('first');
    expect(await recorder.stopRecording()).toBeNull();
  });

  test('returns null for a URI that this start did not return', async () => {
    sound.stopRecorder.mockResolvedValueOnce('recorder already stopped');
    expect(await recordFile('first')).toBeNull();
  });

  test('discards a recording whose stop rejects', async () => {
    sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed.'));
    expect(await recordFile('first')).toBeNull();
    expect(listFiles('/documents/recordings')).toEqual([]);
  });

  test('records again after a failed start', async () => {
    sound.startRecorder.mockRejectedValueOnce(new Error('Session busy'));
    await expect(recordFile('first')).rejects.toThrow('Session busy');
    expect(await recordFile('second')).toBe('second.m4a');
  });

  test('keeps the active recording when another start arrives', async () => {
    await recorder.startRecording('first', onProgress);
    await expect(recordFile('second')).rejects.toThrow('first.m4a is active');
    expect(await recorder.stopRecording()).toBe('first.m4a');
  });

  test.each([
    ['ios', undefined],
    ['android', { AudioQuality: 'low' }],
  ])(
    'on %s starts with metering and the settings %j',
    async (platform, audioSettings) => {
      jest.replaceProperty(Platform, 'OS', platform);
      await recordFile('first');
      expect(sound.startRecorder).toHaveBeenCalledWith(
        '/documents/recordings/first.m4a',
        audioSettings,
        true,
      );
    },
  );

  test.each([
    [-160, 0],
    [-25, 0.5],
    [3, 1],
    [undefined, 0],
  ])('reports %s dB as level %s', async (currentMetering, level) => {
    await recorder.startRecording('first', onProgress);
    sound.emitRecordProgress({ currentPosition: 1200, currentMetering });
    expect(onProgress).toHaveBeenCalledWith({ elapsedMs: 1200, level });
  });

  test('keeps the screen on only while it records', async () => {
    await recorder.startRecording('first', onProgress);
    expect(activateKeepAwake).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    await recorder.stopRecording();
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });
});

describe('files', () => {
  test('excludes the directory from iOS backups', async () => {
    await recordFile('first');
    expect([...fakeFileSystem.pathsExcludedFromBackup]).toEqual([
      '/documents/recordings',
    ]);
  });

  test('builds a file part from the current container path', async () => {
    jest.replaceProperty(fakeBlobUtil.fs.dirs, 'DocumentDir', '/updated');
    fakeFileSystem.paths.add('/updated/recordings/first.m4a');
    expect(await recorder.getFilePart('first.m4a')).toEqual({
      uri: 'file:///updated/recordings/first.m4a',
      name: 'first.m4a',
      type: 'audio/mp4',
    });
  });

  test('rejects a file part for a missing file', async () => {
    await expect(recorder.getFilePart('missing.m4a')).rejects.toThrow(
      'missing.m4a does not exist',
    );
  });

  test('deletes a file', async () => {
    await recorder.deleteFile(await recordFile('first'));
    expect(listFiles('/documents/recordings')).toEqual([]);
  });

  test('ignores the deletion of a missing file', async () => {
    await expect(recorder.deleteFile('missing.m4a')).resolves.toBeUndefined();
  });
});
