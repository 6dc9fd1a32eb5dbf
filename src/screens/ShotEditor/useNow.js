import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { momentNow } from '@/redux/model/records/shotDraft';

const LOOK_MS = 20_000;

/** The present, closely enough for a field that shows minutes. */
export function useNow() {
  const [now, setNow] = useState(momentNow);
  useEffect(() => {
    const look = () => setNow(momentNow());
    const interval = setInterval(look, LOOK_MS);
    const listener = AppState.addEventListener('change', look);
    return () => {
      clearInterval(interval);
      listener.remove();
    };
  }, []);
  return now;
}
