import { isStrayTap, noteTap } from '@/components/ui/lastTap';

/** @type {import('react-native').ViewProps} For the view around the app, which then takes a stray tap for itself. */
export const DOUBLE_TAP_GUARD = {
  // A touch that became a scroll is cancelled, and does not end. What a tap opens is drawn after this has run.
  onTouchEnd: ({ nativeEvent }) => noteTap(nativeEvent),
  onStartShouldSetResponderCapture: ({ nativeEvent }) => isStrayTap(nativeEvent),
};
