import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { PlaybackListener } from '../../device/AudioPlayer';
import { useDevice } from '../../device/DeviceContext';
import { useApiClient } from '../../hooks/useSession';
import { runBestEffort } from '../../utils/runBestEffort';

type PlaybackState = {
  status: 'stopped' | 'loading' | 'playing' | 'failed';
  positionMs: number;
  /** 0 until the player has reported it. */
  durationMs: number;
};

type Playback = PlaybackState & {
  startPlayback: () => Promise<void>;
  stopPlayback: () => void;
};

const STOPPED_STATE: PlaybackState = {
  status: 'stopped',
  positionMs: 0,
  durationMs: 0,
};

/** Plays a stored recording while the screen is focused and in the foreground. */
export function usePlayback(recordingId: string): Playback {
  const api = useApiClient();
  const { appLifecycle, audioPlayer } = useDevice();
  const [state, setState] = useState(STOPPED_STATE);
  /** Identifies the active playback, so that late events of others are ignored. */
  const listenerRef = useRef<PlaybackListener | null>(null);

  const stopPlayback = useCallback((): void => {
    if (listenerRef.current !== null) {
      listenerRef.current = null;
      setState(STOPPED_STATE);
      runBestEffort('stopPlayback', audioPlayer.stopPlayback);
    }
  }, [audioPlayer]);

  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  useEffect(() => stopPlayback, [recordingId, stopPlayback]);

  useEffect(
    () =>
      appLifecycle.subscribeToForeground(isForeground => {
        if (!isForeground) {
          stopPlayback();
        }
      }),
    [appLifecycle, stopPlayback],
  );

  async function startPlayback(): Promise<void> {
    if (listenerRef.current !== null) {
      return;
    }
    const listener: PlaybackListener = {
      onProgress: (positionMs, durationMs) =>
        updateState({ positionMs, durationMs }),
      onEnd: () => finishPlayback('stopped'),
    };

    function updateState(changes: Partial<PlaybackState>): void {
      if (listenerRef.current === listener) {
        setState(currentState => ({ ...currentState, ...changes }));
      }
    }

    function finishPlayback(status: 'stopped' | 'failed'): void {
      if (listenerRef.current === listener) {
        listenerRef.current = null;
        setState({ ...STOPPED_STATE, status });
      }
    }

    listenerRef.current = listener;
    updateState({ status: 'loading' });
    try {
      await audioPlayer.startPlayback(
        api.getAudioSource(recordingId),
        listener,
      );
      updateState({ status: 'playing' });
    } catch {
      finishPlayback('failed');
    }
  }

  return { ...state, startPlayback, stopPlayback };
}
