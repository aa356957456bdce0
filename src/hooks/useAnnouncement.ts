import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// Live regions exist only on Android, so both platforms use explicit announcements.

/** Has the screen reader speak `message` on mount and whenever it changes, unless it is null. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Has the screen reader speak `message` whenever it changes, but not on mount. */
export function useChangeAnnouncement(message: string): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message !== previousMessageRef.current) AccessibilityInfo.announceForAccessibility(message);
    previousMessageRef.current = message;
  }, [message]);
}
