import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each change of `text` through VoiceOver. `aria-live` works only on Android. */
export function useIosAnnouncement(text: string): void {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text !== previousTextRef.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousTextRef.current = text;
  }, [text]);
}
