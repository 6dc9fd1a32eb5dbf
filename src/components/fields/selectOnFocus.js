/**
 * Props that select a field's content when it gets the focus, so that typing replaces it.
 * @type {Pick<import('react-native').TextInputProps, 'selectTextOnFocus' | 'onFocus'>}
 */
export const SELECT_ON_FOCUS = { selectTextOnFocus: true };
