// The second tap of a double tap would land on whatever the first one opened, such as a dialog's Delete.
import { isSecondTap, noteTap } from './lastTap';

/** @type {import('react-native').ViewProps} For the view around the app, which then takes that tap for itself. */
export const DOUBLE_TAP_GUARD = {
  // A touch that became a scroll is cancelled, and does not end.
  onTouchEnd: ({ nativeEvent }) => noteTap(nativeEvent),
  onStartShouldSetResponderCapture: ({ nativeEvent }) => isSecondTap(nativeEvent),
};
