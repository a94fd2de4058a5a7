import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Passes each new `message` to the screen reader. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
