import { createSound } from 'react-native-nitro-sound';
import { runBestEffort } from '../../utils/runBestEffort';
import { createSerialQueue } from '../../utils/serialQueue';
import type {
  AudioPlayer,
  AudioSource,
  PlaybackListener,
} from '../AudioPlayer';
import {
  deleteDownloads,
  deletePathIfPresent,
  downloadAudio,
} from './audioFiles';

/** Plays from a downloaded file: on iOS, nitro-sound drops HTTP headers. */
export function createAudioPlayer(): AudioPlayer {
  const sound = createSound();
  const runInOrder = createSerialQueue();
  /** Each start and stop supersedes a start that is still downloading. */
  let latestRequestId = 0;

  async function releasePlayer(): Promise<void> {
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
    await deleteDownloads();
  }

  async function playFile(
    path: string,
    listener: PlaybackListener,
  ): Promise<void> {
    sound.addPlayBackListener(({ currentPosition, duration }) =>
      listener.onProgress(currentPosition, duration),
    );
    sound.addPlaybackEndListener(() => {
      runBestEffort('releasePlayer', () => runInOrder(releasePlayer));
      listener.onEnd();
    });
    try {
      await sound.startPlayer(path);
    } catch (error) {
      await releasePlayer();
      throw error;
    }
  }

  async function startPlayback(
    source: AudioSource,
    listener: PlaybackListener,
  ): Promise<void> {
    latestRequestId += 1;
    const requestId = latestRequestId;
    await runInOrder(releasePlayer);
    const path = await downloadAudio(source, requestId);
    if (requestId === latestRequestId) {
      await runInOrder(() => playFile(path, listener));
    } else {
      await deletePathIfPresent(path);
    }
  }

  function stopPlayback(): Promise<void> {
    latestRequestId += 1;
    return runInOrder(releasePlayer);
  }

  return { startPlayback, stopPlayback };
}
