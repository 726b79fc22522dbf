import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** One entry a mounted notice. Covered screens stay mounted, so a text can occur several times. */
const mountedTexts: string[] = [];

/** Has screen readers speak `text` when it appears, once however many screens show it. */
export function useNoticeAnnouncement(text: string): void {
  useEffect(() => {
    if (!mountedTexts.includes(text)) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    mountedTexts.push(text);
    return () => {
      mountedTexts.splice(mountedTexts.indexOf(text), 1);
    };
  }, [text]);
}
