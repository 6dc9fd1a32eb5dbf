// What a phone answers when a view is measured. Jest's own views never answer.
import { Dimensions, StyleSheet, View } from 'react-native';

/**
 * Sets the window, and the frame of whichever view is measured. Yoga puts each edge on a whole pixel, so a view that
 * is 1 dp wide measures 0.76 at 420 dpi.
 */
export function layOut({ width, height, scale }, frame) {
  const window = { width, height, scale, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  const snap = (length) => Math.round(length * scale) / scale;
  View.prototype.measureInWindow = function (answer) {
    const own = { ...frame, ...StyleSheet.flatten(this.props.style) };
    answer(snap(own.x), snap(own.y), snap(own.x + own.width) - snap(own.x), snap(own.y + own.height) - snap(own.y));
  };
}
