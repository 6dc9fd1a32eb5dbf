import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

/**
 * iOS has no live regions, so VoiceOver is told the words. A screen behind another stays silent.
 * @param {{ text: string }} props
 */
function VoiceOverAnnouncement({ text }) {
  const isFocused = useIsFocused();
  const announce = useEffectEvent((/** @type {string} */ words) => {
    // Unless it is queued, reading out the button that was just tapped cuts it short.
    if (isFocused) AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  });
  useEffect(() => announce(text), [text]);
  return null;
}

/**
 * Something that a screen reader says when it appears or changes, wherever the reader's focus is.
 * @param {Pick<import('react-native').ViewProps, 'style' | 'children'> & { text: string, isAlert?: boolean }} props
 *   `text` is what the children say.
 */
export const Announced = ({ text, isAlert, style, children }) => (
  // Android drops a view that only arranges others, and its live region with it.
  <View collapsable={false} role={isAlert ? 'alert' : 'status'} aria-live="polite" style={style}>
    {children}
    {Platform.OS === 'ios' && <VoiceOverAnnouncement text={text} />}
  </View>
);
