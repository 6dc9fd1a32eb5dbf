/**
 * An effect for a view inside the dropdown's dialog. Only a browser needs it.
 * @param {unknown} _view
 * @param {string} _label
 * @returns {(() => void) | void}
 */
export function mendDropdownDialog(_view, _label) {}
