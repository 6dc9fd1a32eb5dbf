// The second tap of a double tap would land on whatever the first one opened, such as a dialog's Delete.
import { isSecondTap } from './isSecondTap';

/** @type {import('react-native').ViewProps} For the view around the app, which then takes that tap for itself. */
export const DOUBLE_TAP_GUARD = {
  onStartShouldSetResponderCapture: ({ nativeEvent: { timestamp, pageX, pageY } }) =>
    isSecondTap(timestamp, pageX, pageY),
  // A drag that follows a tap still scrolls.
  onResponderTerminationRequest: () => true,
};
