import type { AudioPlayer } from '../../../src/device/AudioPlayer';

const audio = new Audio();

export const audioPlayer: AudioPlayer = {
  async startPlayback({ url, headers }, { onProgress, onEnd }) {
    // An audio element cannot send the Authorization header.
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`GET ${url} returned ${response.status}.`);
    }
    URL.revokeObjectURL(audio.src);
    audio.src = URL.createObjectURL(await response.blob());
    audio.ontimeupdate = () =>
      onProgress(audio.currentTime * 1000, audio.duration * 1000);
    audio.onended = () => onEnd();
    await audio.play();
  },
  stopPlayback: async () => audio.pause(),
};
