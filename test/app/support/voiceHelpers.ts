import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceAppTime } from './renderApp';

export function getMicButton() {
  return screen.getByRole('button', { name: /^(Record|Stop and send)$/ });
}

/** `offsetDp` is the finger's distance from the point where it went down. */
export async function fireMicEvent(eventName, offsetDp = 0) {
  fireEvent(getMicButton(), eventName, {
    nativeEvent: { pageX: 200 - offsetDp, pageY: 700, timestamp: Date.now() },
  });
  await advanceAppTime();
}

export function holdMic() {
  return fireMicEvent('responderGrant');
}

export function releaseMic(offsetDp = 0) {
  return fireMicEvent('responderRelease', offsetDp);
}

export async function tapMic() {
  await holdMic();
  await releaseMic();
}

/** Advances the clock by one second, and reports `elapsedMs` of audio. */
export async function recordAudio(device, elapsedMs = 1000, level = 0.5) {
  await advanceAppTime(1000);
  await act(async () => device.recorder.emitProgress(elapsedMs, level));
  await advanceAppTime();
}

export async function dictateHandsFree(device) {
  await tapMic();
  await recordAudio(device);
  await tapMic();
}
