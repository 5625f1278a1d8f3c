import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver or TalkBack speak each new `message`. A browser announces ARIA live regions instead. */
export function useAnnouncement(message) {
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
}
