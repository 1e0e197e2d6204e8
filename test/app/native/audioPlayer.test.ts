import { setImmediate as flushPromises } from 'node:timers/promises';
import { createSound } from 'react-native-nitro-sound';
import { createAudioPlayer } from '../../../src/device/native/audioPlayer';
import {
  listFiles,
  resetFakeBlobUtil,
  respondToDownload,
} from '../../fakes/native/fakeBlobUtil';
import { createFakeSound } from '../../fakes/native/fakeSound';

jest.mock(
  'react-native-blob-util',
  () => require('../../fakes/native/fakeBlobUtil').fakeBlobUtil,
);
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));

const SOURCE = {
  url: 'https://api.example.com/recordings/1/audio',
  headers: { Authorization: 'Bearer token' },
};

let listener;
let player;
let sound;

beforeEach(() => {
  resetFakeBlobUtil();
  listener = { onProgress: jest.fn(), onEnd: jest.fn() };
  sound = createFakeSound();
  createSound.mockReturnValue(sound);
  player = createAudioPlayer();
});

test('downloads the audio with the bearer header', async () => {
  await player.startPlayback(SOURCE, listener);
  expect(respondToDownload).toHaveBeenCalledWith(SOURCE.url, SOURCE.headers);
});

test('keeps only the file that is playing', async () => {
  await player.startPlayback(SOURCE, listener);
  await player.startPlayback(SOURCE, listener);
  expect(listFiles('/cache/playback')).toEqual([sound.playingPath]);
});

test('reports the position and the duration', async () => {
  await player.startPlayback(SOURCE, listener);
  sound.emitPlayProgress({ currentPosition: 500, duration: 4000 });
  expect(listener.onProgress).toHaveBeenCalledWith(500, 4000);
});

test('reports the end', async () => {
  await player.startPlayback(SOURCE, listener);
  sound.emitPlayEnd();
  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

test('deletes the file at the end', async () => {
  await player.startPlayback(SOURCE, listener);
  sound.emitPlayEnd();
  await flushPromises();
  expect(listFiles('/cache/playback')).toEqual([]);
});

test('rejects an error response and keeps no file', async () => {
  respondToDownload.mockResolvedValue(404);
  await expect(player.startPlayback(SOURCE, listener)).rejects.toThrow(
    'status 404',
  );
  expect(listFiles('/cache/playback')).toEqual([]);
});

test('rejects audio that cannot be decoded and keeps no file', async () => {
  sound.startPlayer.mockRejectedValue(new Error('Playback error'));
  await expect(player.startPlayback(SOURCE, listener)).rejects.toThrow(
    'Playback error',
  );
  expect(listFiles('/cache/playback')).toEqual([]);
});

test('stops playback', async () => {
  await player.startPlayback(SOURCE, listener);
  await player.stopPlayback();
  expect(sound.playingPath).toBeNull();
});

test('plays nothing when stop arrives during the download', async () => {
  respondToDownload.mockImplementation(async () => {
    await player.stopPlayback();
    return 200;
  });
  await player.startPlayback(SOURCE, listener);
  expect(sound.playingPath).toBeNull();
});
