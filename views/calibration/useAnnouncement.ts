import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

const ANNOUNCEMENT_DELAY_MS = 700;

/** Has screen readers speak `text` once it has stopped changing. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    const timeout = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(text),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [text]);
}
