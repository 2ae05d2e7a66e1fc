import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** The companion of `aria-live`, which iOS ignores: VoiceOver speaks `text` when it changes. */
export function useChangeAnnouncement(text: string | undefined): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text && text !== previousText.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousText.current = text;
  }, [text]);
}
