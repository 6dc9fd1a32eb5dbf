import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** @type {((event: PopStateEvent) => void) | null} */
let onPopState = null;

// Listeners on the window run in the order they were added, and this one has to come before the navigator's.
window.addEventListener('popstate', (event) => onPopState?.(event));

/** @type {typeof import('./useBrowserBack').useBrowserBack} */
export function useBrowserBack(isOn, onBack, asksOnUnload) {
  const isFocused = useIsFocused();
  const path = usePathname();
  const stays = useEffectEvent(onBack);

  useEffect(() => {
    if (!isOn || !isFocused) return;
    /** @type {{ state: unknown, url: string } | undefined} */
    let entry;
    function noteEntry() {
      if (location.pathname === path) entry = { state: history.state, url: location.href };
    }
    // The navigator adds this screen's entry after it has drawn.
    const timeout = setTimeout(noteEntry);
    onPopState = (event) => {
      noteEntry();
      if (location.pathname === path || !entry || !stays()) return;
      event.stopImmediatePropagation();
      history.pushState(entry.state, '', entry.url);
    };
    return () => {
      clearTimeout(timeout);
      onPopState = null;
    };
  }, [isOn, isFocused, path]);

  useEffect(() => {
    if (!isOn || !asksOnUnload) return;
    const ask = (/** @type {Event} */ event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isOn, asksOnUnload]);
}
