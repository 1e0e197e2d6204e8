import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's back button while `onBack` is defined. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (onBack === undefined) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
