export type AudioSource = { url: string; headers: Record<string, string> };

export type PlaybackListener = {
  onProgress: (positionMs: number, durationMs: number) => void;
  onEnd: () => void;
};

export type AudioPlayer = {
  startPlayback: (
    source: AudioSource,
    listener: PlaybackListener,
  ) => Promise<void>;
  stopPlayback: () => Promise<void>;
};
