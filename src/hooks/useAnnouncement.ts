import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new `text` to screen readers. Live regions would work on Android only. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
