import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { VoiceRecorder } from './useVoiceRecorder';

const MAX_TAP_DURATION_MS = 400;
/** Far enough that a thumb that drifts in a moving car does not cancel. */
const CANCEL_DISTANCE_DP = 90;

type TouchStart = {
  pageX: number;
  pageY: number;
  timestamp: number;
  /** True for the touch that ends a hands-free recording. */
  isSecondTap: boolean;
};

/** The handlers for hold, slide away, tap and screen reader activation. */
export function useMicGesture(
  voiceRecorder: VoiceRecorder,
  isDisabled: boolean,
): ViewProps {
  const { mode, startRecording, changeMode, finishRecording, cancelRecording } =
    voiceRecorder;
  const touchStartRef = useRef<TouchStart>({
    pageX: 0,
    pageY: 0,
    timestamp: 0,
    isSecondTap: false,
  });

  function hasSlidAway({ nativeEvent }: GestureResponderEvent): boolean {
    const distanceDp = Math.hypot(
      nativeEvent.pageX - touchStartRef.current.pageX,
      nativeEvent.pageY - touchStartRef.current.pageY,
    );
    return distanceDp > CANCEL_DISTANCE_DP;
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, pageY, timestamp } = nativeEvent;
    const isSecondTap = mode === 'hands_free';
    touchStartRef.current = { pageX, pageY, timestamp, isSecondTap };
    if (!isSecondTap) {
      startRecording('holding');
    }
  }

  function handleMove(event: GestureResponderEvent): void {
    if (!touchStartRef.current.isSecondTap) {
      changeMode(hasSlidAway(event) ? 'cancelling' : 'holding');
    }
  }

  function handleRelease(event: GestureResponderEvent): void {
    const { isSecondTap, timestamp } = touchStartRef.current;
    if (isSecondTap) {
      if (!hasSlidAway(event)) {
        finishRecording();
      }
    } else if (hasSlidAway(event)) {
      cancelRecording();
    } else if (event.nativeEvent.timestamp - timestamp <= MAX_TAP_DURATION_MS) {
      changeMode('hands_free');
    } else {
      finishRecording();
    }
  }

  function toggleHandsFree(): void {
    if (mode !== null) {
      finishRecording();
    } else if (!isDisabled) {
      startRecording('hands_free');
    }
  }

  return {
    onStartShouldSetResponder: () => !isDisabled,
    onResponderTerminationRequest: () => false,
    onResponderGrant: handleGrant,
    onResponderMove: handleMove,
    onResponderRelease: handleRelease,
    // The system took the touch, and the agent may still be talking.
    onResponderTerminate: () => changeMode('hands_free'),
    // TalkBack sends the action, and VoiceOver the tap.
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: toggleHandsFree,
    onAccessibilityTap: toggleHandsFree,
  };
}
