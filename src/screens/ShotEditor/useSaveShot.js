import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { shotsApi } from '@/redux/shots/shotsApi';

/**
 * Saves, and moves on to the shot only once the write has committed.
 * @param {boolean} isEdit
 * @param {(navigate: () => void) => void} close
 */
export function useSaveShot(isEdit, close) {
  const dispatch = useAppDispatch();
  const { run, error } = useAction('inline');
  const [asksAboutBest, setAsksAboutBest] = useState(false);

  /**
   * @param {import('@/redux/model/records/records').Shot | undefined} shot Nothing while the form has an error.
   * @param {boolean} [replacesBest]
   */
  const save = (shot, replacesBest) =>
    run(async () => {
      if (!shot) return;
      setAsksAboutBest(false);
      const outcome = await dispatch(shotsApi.endpoints.saveShot.initiate({ shot, replacesBest })).unwrap();
      Keyboard.dismiss();
      if (outcome === 'bestIsTaken') return setAsksAboutBest(true);

      // With its data at hand, the detail screen draws once.
      await dispatch(shotsApi.endpoints.shotDetail.initiate(shot.id, { subscribe: false }));
      if (!isEdit) dispatch(preferencesChanged({ lastBeanId: shot.beanId }));
      close(() => (isEdit ? router.dismissTo : router.replace)(`/shot/${shot.id}`));
    });

  return { save, error, asksAboutBest, keepBest: () => setAsksAboutBest(false) };
}
