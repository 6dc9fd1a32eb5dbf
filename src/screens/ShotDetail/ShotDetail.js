import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';

import { hasTasteRatings, Ratings } from '@/components/fields/RatingField';
import { ComparisonPanel } from '@/components/shots/ComparisonPanel';
import { ReplaceBestDialog } from '@/components/shots/ReplaceBestDialog';
import { ShotChanges } from '@/components/shots/ShotChanges';
import { ShotFacts } from '@/components/shots/ShotFacts';
import { ShotFigures } from '@/components/shots/ShotFigures';
import { TOUCH } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { Later } from '@/components/ui/Later';
import { Panes } from '@/components/ui/Panes';
import { SwitchRow } from '@/components/ui/Rows';
import { openShot } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { toastShown } from '@/redux/app/toastSlice';
import { bagNameOf } from '@/redux/model/display/itemText';
import { describeError } from '@/redux/model/problems/errors';
import { FIELD } from '@/redux/model/records/fields';
import { isInEditor } from '@/redux/model/records/preferences';
import { shotsApi } from '@/redux/shots/shotsApi';
import { NoteField } from './NoteField';
import { RecipeButton } from './RecipeButton';
import { ShotCurve } from './ShotCurve';
import { ShotPhotos } from './ShotPhotos';
import { TasteTags } from './TasteTags';

/** @import { NamedShot, Shot } from '@/redux/model/records/records' */

/** @param {{ shot: NamedShot, previous: NamedShot | null, best: NamedShot | null }} props */
export function ShotDetail({ shot, previous, best }) {
  const dispatch = useAppDispatch();
  const display = useDisplay();
  const editorFields = useAppSelector((state) => state.preferences.editorFields);
  const [asksAboutBest, setAsksAboutBest] = useState(false);
  const { id } = shot;

  /**
   * This does not use `useAction`, which ignores taps while it is busy: quick taps on several ratings must all count.
   * @param {Partial<Shot>} changes
   * @param {boolean} [replacesBest]
   */
  async function change(changes, replacesBest) {
    const { data, error } = await dispatch(
      shotsApi.endpoints.changeShot.initiate({ id, changes, replacesBest }, { track: false }),
    );
    setAsksAboutBest(data === 'bestIsTaken');
    if (error) dispatch(toastShown(t`Not saved. ${{ cause: describeError(error) }}`));
  }

  // Someone who rated the previous shot in detail gets the buttons for this one without another tap.
  const isLikelyToRate = previous !== null && hasTasteRatings(previous) && !hasTasteRatings(shot);
  const panel = { shot, display, onOpen: openShot };
  return (
    <>
      <Panes>
        <>
          <ShotFigures title={bagNameOf(shot, display)} shot={shot} display={display} />
          <ShotChanges shot={shot} previous={previous} best={best} display={display} />
        </>
        <Ratings shot={shot} editorFields={editorFields} startsFolded={!isLikelyToRate} onChange={change}>
          {(shot.tasteTagIds !== null || isInEditor(FIELD.tasteTagIds, editorFields)) && (
            <Later leastHeight={TOUCH}>
              <TasteTags key={id} shot={shot} />
            </Later>
          )}
          <Later leastHeight={2 * TOUCH}>
            <NoteField shot={shot} />
          </Later>
          <Later leastHeight={TOUCH}>
            <SwitchRow
              title={FIELD.isPersonalBest.label()}
              value={shot.isPersonalBest}
              onChange={(isPersonalBest) => change({ isPersonalBest })}
            />
          </Later>
        </Ratings>
      </Panes>
      <Later>
        <ShotCurve id={id} previousId={previous?.id} bestId={best?.id} />
        <ShotFacts shot={shot} display={display} />
        <RecipeButton shot={shot} />
        <Later>
          <ShotPhotos key={id} shotId={id} />
          <Panes>
            <ComparisonPanel
              title={t`vs previous shot (same bean)`}
              referenceName={t`Previous`}
              absence={t`No previous shot`}
              reference={previous}
              {...panel}
            />
            <ComparisonPanel
              title={t`vs personal best`}
              referenceName={t`Best`}
              absence={shot.isPersonalBest ? t`This is the marked personal best` : t`No personal best marked`}
              reference={shot.isPersonalBest ? null : best}
              {...panel}
            />
          </Panes>
          <Button
            icon="compare-horizontal"
            label={t`Compare with another shot`}
            onPress={() => router.push({ pathname: '/compare', params: { shot: id } })}
          />
        </Later>
      </Later>
      {asksAboutBest && (
        <ReplaceBestDialog
          onConfirm={() => change({ isPersonalBest: true }, true)}
          onDismiss={() => setAsksAboutBest(false)}
        />
      )}
    </>
  );
}
