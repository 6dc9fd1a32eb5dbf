import { AppState } from 'react-native';

/**
 * In the background this does not wait: Android stops timers there, and there is nothing to draw or tap.
 * @returns {Promise<void>} Settles after waiting taps and drawing have had their turn.
 */
export const nextTurn = () =>
  new Promise((resolve) => {
    if (AppState.currentState === 'background') return resolve();
    const listener = AppState.addEventListener('change', settle);
    function settle() {
      listener.remove();
      resolve();
    }
    setTimeout(settle);
  });
