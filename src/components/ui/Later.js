import { useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import { Dimensions, View } from 'react-native';

/** The least height of a screen's footer, which hides what is behind it. */
const FOOTER = 70;

/**
 * Draws its children with the rest of the screen if they start on it, and otherwise just afterwards.
 * @param {{ children: import('react').ReactNode }} props
 */
export function Later({ children }) {
  const isDue = useDeferredValue(true, false);
  const [isOnScreen, setOnScreen] = useState(false);
  const place = useRef(/** @type {View | null} */ (null));
  // A layout effect runs before the frame is painted, so nothing is seen to arrive late.
  useLayoutEffect(() => {
    if (place.current)
      setOnScreen(place.current.getBoundingClientRect().top < Dimensions.get('window').height - FOOTER);
  }, []);
  return isDue || isOnScreen ? children : <View ref={place} />;
}
