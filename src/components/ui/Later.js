import { useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import { Dimensions, View } from 'react-native';

/** The least heights of the bars that hide the bottom of a screen. */
const [FOOTER, TAB_BAR] = [70, 56];

/**
 * Draws its children with the rest of the screen if they start on it, and otherwise just afterwards.
 * @param {{ isInTab?: boolean, children: import('react').ReactNode }} props
 */
export function Later({ isInTab, children }) {
  const isDue = useDeferredValue(true, false);
  const [isOnScreen, setOnScreen] = useState(false);
  const place = useRef(/** @type {View | null} */ (null));
  // A layout effect runs before the frame is painted, so nothing is seen to arrive late.
  useLayoutEffect(() => {
    const bottom = Dimensions.get('window').height - FOOTER - (isInTab ? TAB_BAR : 0);
    if (place.current) setOnScreen(place.current.getBoundingClientRect().top < bottom);
  }, [isInTab]);
  return isDue || isOnScreen ? children : <View ref={place} />;
}
