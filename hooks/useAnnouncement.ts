import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Lets the echo of a typed character finish, and skips the messages of a fast typist. */
const ANNOUNCEMENT_DELAY_MS = 500;

/** Has a screen reader speak `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) return;
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS
    );
    return () => clearTimeout(timeoutId);
  }, [message]);
}
