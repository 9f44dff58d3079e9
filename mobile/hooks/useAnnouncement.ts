import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` whenever it changes. Unlike browsers, phones don't announce `role="alert"`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
