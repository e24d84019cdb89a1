import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new `message`. Neither VoiceOver nor TalkBack announces the alert role when a view appears. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
