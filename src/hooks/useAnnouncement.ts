import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader announce each new `message`. Null announces nothing. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
