import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { followLocale } from '@/redux/app/localeSlices';
import { spokenLanguage } from '@/redux/model/values/language';

/** The key of the language and formats in force. The device's settings are read again when the app comes back. */
export function useLocale() {
  const dispatch = useAppDispatch();
  const locale = useAppSelector((state) => state.locale);
  useEffect(() => {
    if (!locale) return;
    // It chooses a screen reader's voice, and the shapes of Japanese and Chinese characters.
    if (process.env.EXPO_OS === 'web') document.documentElement.lang = spokenLanguage();
    const listener = AppState.addEventListener('change', (state) => state === 'active' && dispatch(followLocale()));
    return () => listener.remove();
  }, [dispatch, locale]);
  return locale;
}
