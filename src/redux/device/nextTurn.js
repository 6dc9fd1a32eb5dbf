import { AppState } from 'react-native';

/**
 * Android stops timers while the app is in the background, where there is nothing to draw or tap either.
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
