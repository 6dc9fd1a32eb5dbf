import { useDeferredValue } from 'react';

/**
 * Draws its children just after the rest of the screen. For what follows the part that the user came to see.
 * @param {{ children: import('react').ReactNode }} props
 */
export function Later({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
