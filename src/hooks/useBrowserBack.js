/**
 * Catches a browser's back and forward buttons, which the navigator cannot hold up. A phone has none.
 * @param {boolean} _isOn
 * @param {() => boolean} _onBack Returns whether to stay on the screen.
 * @param {boolean} _asksOnUnload Whether the browser also asks before a reload, or before the tab closes.
 */
export function useBrowserBack(_isOn, _onBack, _asksOnUnload) {}
