import { isStrayTap, noteTap } from '@/components/ui/lastTap';

// A mouse's double click is what the browser says it is. Not every browser counts a finger's taps.
document.addEventListener(
  'click',
  (event) => {
    const { pointerType, timeStamp: timestamp, pageX, pageY, detail } = /** @type {PointerEvent} */ (event);
    const touch = { timestamp, pageX, pageY };
    if (!isStrayTap(touch) || (pointerType !== 'touch' && detail < 2)) return noteTap(touch);
    event.preventDefault();
    event.stopPropagation();
  },
  { capture: true },
);

/** @type {typeof import('./doubleTap').DOUBLE_TAP_GUARD} */
export const DOUBLE_TAP_GUARD = {};
