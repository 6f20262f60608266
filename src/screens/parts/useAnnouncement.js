import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say `text`, and again for a new `id`. iOS has no live regions. */
export function useAnnouncement(text, id) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text, id]);
}
