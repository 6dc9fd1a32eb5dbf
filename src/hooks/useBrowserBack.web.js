import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** @type {(() => boolean) | null} */
let holdsScreen = null;

// Listeners on the window run in the order they were added, and this one has to come before the navigator's.
window.addEventListener('popstate', (event) => {
  if (!holdsScreen?.()) return;
  event.stopImmediatePropagation();
  history.forward();
});

/** @type {typeof import('./useBrowserBack').useBrowserBack} */
export function useBrowserBack(isOn, onBack) {
  const isFocused = useIsFocused();
  const path = usePathname();
  const stays = useEffectEvent(onBack);

  useEffect(() => {
    if (!isOn || !isFocused) return;
    holdsScreen = () => location.pathname !== path && stays();
    return () => {
      holdsScreen = null;
    };
  }, [isOn, isFocused, path]);
}
