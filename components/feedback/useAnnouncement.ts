import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// Covered screens stay mounted, so the offline banner appears on several at once.
const showing = new Set<string>();

/** Has a phone's screen reader speak a message when it appears. Browsers go by `role` instead. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (!message || showing.has(message)) return;
    showing.add(message);
    AccessibilityInfo.announceForAccessibility(message);
    return () => void showing.delete(message);
  }, [message]);
}
