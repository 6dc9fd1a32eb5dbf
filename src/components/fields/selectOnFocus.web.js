/**
 * React Native Web selects after a delay, which on a busy device can swallow the first digit typed.
 * Safari needs the delay, so this selects at once, and again only if nothing was typed.
 * @type {typeof import('./selectOnFocus').selectOnFocus}
 */
export const selectOnFocus = (onFocus) => ({
  onFocus(event) {
    onFocus?.(event);
    const input = /** @type {HTMLInputElement} */ (/** @type {unknown} */ (event.target));
    let wasTypedIn = false;
    input.addEventListener('input', () => (wasTypedIn = true), { once: true });
    input.select();
    setTimeout(() => !wasTypedIn && document.activeElement === input && input.select());
  },
});
