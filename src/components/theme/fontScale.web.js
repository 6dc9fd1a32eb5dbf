// React Native Web sizes text in pixels, which a browser's text size setting does not reach.
import { useEffect, useState } from 'react';

const readFontScale = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** @type {typeof import('./fontScale').useFontScale} */
export function useFontScale() {
  const [scale, setScale] = useState(readFontScale);
  useEffect(() => {
    // A browser sends no event for the setting, so it is read again when the user comes back to the page.
    const follow = () => setScale(readFontScale());
    window.addEventListener('focus', follow);
    return () => window.removeEventListener('focus', follow);
  }, []);
  return scale;
}
