/**
 * The library's dialog has no name, its wrappers are stops for the Tab key, and a sheet under it
 * stays within a screen reader's reach.
 * @type {typeof import('./mendDropdownDialog').mendDropdownDialog}
 */
export function mendDropdownDialog(view, label) {
  const dialog = view instanceof HTMLElement && view.closest('[aria-modal]');
  if (!dialog) return;
  dialog.setAttribute('aria-label', label);
  for (const wrapper of dialog.querySelectorAll('[tabindex]'))
    if (wrapper.contains(view)) wrapper.removeAttribute('tabindex');

  const others = [...document.querySelectorAll('[aria-modal]')].filter((other) => other !== dialog);
  for (const other of others) other.setAttribute('inert', '');
  return () => others.forEach((other) => other.removeAttribute('inert'));
}
