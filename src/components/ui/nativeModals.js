// A sheet or dialog is a native Modal, which the system takes away some time after React has removed it.
import inRange from 'lodash/inRange';
import once from 'lodash/once';
import { useEffect, useLayoutEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

/** iOS sends no event for a Modal that React has removed. One without an animation has gone well within this time. */
const IOS_DISMISSAL_MS = 100;

/** Android's window gets no focus back while another app, or another dialog, has it. */
const ANDROID_LONGEST_WAIT_MS = 500;

let lastClosedAt = -Infinity;

/** @type {(() => void)[]} */
const waitingForClose = [];

/** @param {() => void} action */
function whenRemoved(action) {
  if (Platform.OS === 'ios') {
    setTimeout(action, IOS_DISMISSAL_MS);
  } else if (Platform.OS === 'android') {
    const run = once(() => {
      windowFocus.remove();
      action();
    });
    const windowFocus = AppState.addEventListener('focus', run);
    setTimeout(run, ANDROID_LONGEST_WAIT_MS);
  } else {
    // After the Modal has given the focus back to what opened it, and still within the tap, as Safari's keyboard needs.
    queueMicrotask(action);
  }
}

/**
 * Runs `action` once the open sheet or dialog has left the screen. Call it together with what closes that.
 * A field that is focused any sooner gets no keyboard.
 * @param {() => void} action
 */
export function afterOverlayCloses(action) {
  waitingForClose.push(action);
}

function runWaitingActions() {
  waitingForClose.splice(0).forEach(whenRemoved);
}

function noteClosed() {
  lastClosedAt = Date.now();
}

/**
 * Whether a Modal may show now. One that iOS presents while it dismisses another stays unseen, and takes every touch.
 * @param {boolean} isWanted
 */
export function useMayShowModal(isWanted) {
  const [isClear, setClear] = useState(Platform.OS !== 'ios');
  // Not while rendering: a Modal that this one replaces in the same commit has not closed by then.
  useLayoutEffect(() => {
    if (!isWanted || Platform.OS !== 'ios') return;
    /** @type {ReturnType<typeof setTimeout> | undefined} */
    let timeout;
    const check = () => {
      const elapsed = Date.now() - lastClosedAt;
      if (inRange(elapsed, IOS_DISMISSAL_MS)) timeout = setTimeout(check, IOS_DISMISSAL_MS - elapsed);
      else setClear(true);
    };
    check();
    return () => {
      clearTimeout(timeout);
      setClear(false);
    };
  }, [isWanted]);

  const mayShow = isWanted && isClear;
  useLayoutEffect(() => (mayShow ? noteClosed : undefined), [mayShow]);
  // A browser's Modal gives the focus back in a passive effect, so a layout effect would be too early.
  useEffect(() => (mayShow ? runWaitingActions : undefined), [mayShow]);
  return mayShow;
}
