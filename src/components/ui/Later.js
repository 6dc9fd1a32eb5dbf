import { createContext, use, useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import { Dimensions, View } from 'react-native';

/** The least height of the bars that hide the bottom of a screen. */
export const BarsBelow = createContext(0);

/**
 * Draws its children with the rest of the screen if they start on it, and otherwise just afterwards.
 * @param {{ leastHeight?: number, children: import('react').ReactNode }} props `leastHeight` is kept free until then, so
 *   that what follows can tell whether it starts on the screen.
 */
export function Later({ leastHeight, children }) {
  const isDue = useDeferredValue(true, false);
  const [isOnScreen, setOnScreen] = useState(false);
  const place = useRef(/** @type {View | null} */ (null));
  const barsBelow = use(BarsBelow);
  // A layout effect runs before the frame is painted, so nothing is seen to arrive late.
  useLayoutEffect(() => {
    const bottom = Dimensions.get('window').height - barsBelow;
    if (place.current) setOnScreen(place.current.getBoundingClientRect().top < bottom);
  }, [barsBelow]);
  return isDue || isOnScreen ? children : <View ref={place} style={{ height: leastHeight }} />;
}
