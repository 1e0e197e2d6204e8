import type { AudioPlayer } from '../../../src/device/AudioPlayer';

const audio = new Audio();
/** Each start and stop supersedes a start that is still downloading. */
let latestRequestId = 0;

/** A file from MediaRecorder reports an infinite duration until it is parsed. */
function getDurationMs(): number {
  return Number.isFinite(audio.duration) ? audio.duration * 1000 : 0;
}

export const audioPlayer: AudioPlayer = {
  async startPlayback({ url, headers }, { onProgress, onEnd }) {
    latestRequestId += 1;
    const requestId = latestRequestId;
    // An audio element cannot send the Authorization header.
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`GET ${url} returned ${response.status}.`);
    }
    const blob = await response.blob();
    if (requestId !== latestRequestId) {
      return;
    }
    URL.revokeObjectURL(audio.src);
    audio.src = URL.createObjectURL(blob);
    audio.ontimeupdate = () =>
      onProgress(audio.currentTime * 1000, getDurationMs());
    audio.onended = () => onEnd();
    await audio.play();
  },
  async stopPlayback() {
    latestRequestId += 1;
    audio.pause();
  },
};
