import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { changeFields } from '@/redux/shots/editor/editDraft';
import { saveDraft } from '@/redux/shots/editor/saveDraft';

/** @import { FormValues } from '@/redux/model/records/form' */
/** @import { SaveQuestion, Settled } from '@/redux/shots/editor/saveDraft' */

/**
 * Saves, asks what has to be asked, and moves on to the shot only once the write has committed.
 * @param {(navigate: () => void) => void} leave
 */
export function useSaveShot(leave) {
  const dispatch = useAppDispatch();
  const { run, error } = useAction('inline');
  const [asked, setAsked] = useState(/** @type {{ question: SaveQuestion, settled: Settled } | null} */ (null));

  /** @param {Settled} [settled] */
  const save = (settled = []) =>
    run(async () => {
      setAsked(null);
      const outcome = await dispatch(saveDraft(settled));
      if (!outcome) return;
      Keyboard.dismiss();
      if ('about' in outcome) return setAsked({ question: outcome, settled });

      // A Shot detail behind the editor shows this shot instead, so rounds of Duplicate and Save add no screens.
      leave(() => router.dismissTo(`/shot/${outcome.id}?saved=yes`));
    });

  /** @param {FormValues} [changes] What the answer puts into the form. */
  function answer(changes) {
    if (!asked) return;
    if (changes) dispatch(changeFields(changes));
    save([...asked.settled, asked.question.about]);
  }

  return { save, error, question: asked?.question, answer, cancel: () => setAsked(null) };
}
