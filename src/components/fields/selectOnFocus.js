/** @typedef {Pick<import('react-native').TextInputProps, 'selectTextOnFocus' | 'onFocus'>} FocusProps */

/**
 * Props that select a field's content when it gets the focus, so that typing replaces it.
 * @param {FocusProps['onFocus']} onFocus
 * @returns {FocusProps}
 */
export const selectOnFocus = (onFocus) => ({ selectTextOnFocus: true, onFocus });
