import { AppState } from 'react-native';
import type { AppLifecycle } from '../DeviceServices';
import { skipRepeatedValues } from './skipRepeatedValues';

/**
 * The iOS state `inactive` counts as the foreground: a permission dialog or
 * Control Center must not end a recording.
 */
export const appLifecycle: AppLifecycle = {
  subscribeToForeground: listener => {
    const reportForeground = skipRepeatedValues(
      listener,
      AppState.currentState !== 'background',
    );
    const subscription = AppState.addEventListener('change', state =>
      reportForeground(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
