/**
 * Catches a browser's back button, which the navigator cannot hold up. A phone has none.
 * @param {boolean} _isOn
 * @param {() => boolean} _onBack Returns whether to stay on the screen.
 */
export function useBrowserBack(_isOn, _onBack) {}
