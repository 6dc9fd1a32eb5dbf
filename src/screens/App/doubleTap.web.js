import { isSecondTap, noteTap } from './lastTap';

// A mouse's double click is what the browser says it is. Not every browser counts a finger's taps.
document.addEventListener(
  'click',
  (event) => {
    const { pointerType, timeStamp: timestamp, pageX, pageY, detail, target } = /** @type {PointerEvent} */ (event);
    const isSecond = pointerType === 'touch' ? isSecondTap({ timestamp, pageX, pageY }) : detail > 1;
    if (!isSecond) noteTap({ timestamp, pageX, pageY });
    if (!isSecond || /** @type {Element} */ (target).matches('input:not([role=switch]), textarea')) return;
    event.preventDefault();
    event.stopPropagation();
  },
  { capture: true },
);

/** @type {typeof import('./doubleTap').DOUBLE_TAP_GUARD} */
export const DOUBLE_TAP_GUARD = {};
