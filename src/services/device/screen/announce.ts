import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something, wherever its focus is. */
export function announce(words: string): void {
  AccessibilityInfo.announceForAccessibility(words);
}
