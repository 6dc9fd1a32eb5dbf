import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { RatingField, Ratings } from '@/components/fields/RatingField';
import { ComparisonPanel } from '@/components/shots/ComparisonPanel';
import { ReplaceBestDialog } from '@/components/shots/ReplaceBestDialog';
import { ShotFigures } from '@/components/shots/ShotFigures';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Later } from '@/components/ui/Later';
import { SwitchRow } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openRecovery, openShot, openShotEditor } from '@/hooks/routes';
import { useAction } from '@/hooks/useAction';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppDispatch } from '@/hooks/useStore';
import { shotDeleted, toastShown } from '@/redux/app/toastSlice';
import { describeError } from '@/redux/model/problems/errors';
import { FIELD, RATINGS } from '@/redux/model/records/fields';
import { shotsApi, useShotDetailQuery } from '@/redux/shots/shotsApi';
import { ShotFacts } from './ShotFacts';

/** @import { Shot } from '@/redux/model/records/records' */

/** Overall is rated most often, and so has a place on the first screen. */
const TASTES = RATINGS.filter((field) => field !== FIELD.overall);

export default function ShotDetailScreen() {
  const dispatch = useAppDispatch();
  const display = useDisplay();
  const { run } = useAction();
  const { id } = /** @type {{ id: string }} */ (useLocalSearchParams());
  const query = useShotDetailQuery(id);
  const [asksAboutBest, setAsksAboutBest] = useState(false);

  if (!query.currentData) {
    return (
      <Screen onBack={goBack} title={t`Shot`}>
        <Unloaded query={query} missing={t`This shot is no longer in the log`} onOpenRecovery={openRecovery} />
      </Screen>
    );
  }
  const { shot, previous, best } = query.currentData;

  /**
   * Not one at a time, as other actions are: quick taps on several ratings all count.
   * @param {Partial<Shot>} changes
   * @param {boolean} [replacesBest]
   */
  async function change(changes, replacesBest) {
    const { data, error } = await dispatch(shotsApi.endpoints.changeShot.initiate({ id, changes, replacesBest }));
    setAsksAboutBest(data === 'bestIsTaken');
    if (error) dispatch(toastShown(t`Not saved. ${{ cause: describeError(error) }}`));
  }

  const remove = () =>
    run(async () => {
      await dispatch(shotsApi.endpoints.deleteShot.initiate(id)).unwrap();
      dispatch(shotDeleted(shot));
      goBack();
    });

  return (
    <Screen
      onBack={goBack}
      title={t`Shot`}
      actions={<IconButton icon="delete-outline" name={t`Delete`} onPress={remove} />}
      footer={
        <Columns least={115} gap={8}>
          <Button grows icon="pencil-outline" label={t`Edit`} onPress={() => openShotEditor({ edit: id })} />
          <Button kind="main" label={t`Duplicate`} onPress={() => openShotEditor({ copy: id })} />
        </Columns>
      }
    >
      <ShotFigures title={shot.beanName} shot={shot} display={display} />
      <Card>
        <ShotFacts shot={shot} display={display} />
        <RatingField label={FIELD.overall.label()} value={shot.overall} onChange={(overall) => change({ overall })} />
        <SwitchRow
          title={FIELD.isPersonalBest.label()}
          value={shot.isPersonalBest}
          onChange={(isPersonalBest) => change({ isPersonalBest })}
        />
      </Card>
      <ComparisonPanel
        title={t`vs previous shot (same bean)`}
        referenceName={t`Previous`}
        absence={t`No previous shot`}
        shot={shot}
        reference={previous}
        display={display}
        onOpen={openShot}
      />
      <Later>
        <ComparisonPanel
          title={t`vs personal best`}
          referenceName={t`Best`}
          absence={shot.isPersonalBest ? t`This is the marked personal best` : t`No personal best marked`}
          shot={shot}
          reference={shot.isPersonalBest ? null : best}
          display={display}
          onOpen={openShot}
        />
        <Button
          icon="compare-horizontal"
          label={t`Compare with another shot`}
          onPress={() => router.push({ pathname: '/compare', params: { shot: id } })}
        />
        <Ratings fields={TASTES} shot={shot} onChange={change} />
      </Later>
      {asksAboutBest && (
        <ReplaceBestDialog
          onConfirm={() => change({ isPersonalBest: true }, true)}
          onDismiss={() => setAsksAboutBest(false)}
        />
      )}
    </Screen>
  );
}
