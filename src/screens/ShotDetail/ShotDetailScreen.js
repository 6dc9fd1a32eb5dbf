import { router, useLocalSearchParams } from 'expo-router';
import pick from 'lodash/pick';
import { useState } from 'react';

import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { ComparisonPanel } from '../../components/ComparisonPanel';
import { Later } from '../../components/Later';
import { RatingField, Ratings } from '../../components/RatingField';
import { ReplaceBestDialog } from '../../components/ReplaceBestDialog';
import { goBack, openShotEditor } from '../../components/routes';
import { SwitchRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { ShotFigures } from '../../components/ShotFigures';
import { Unloaded } from '../../components/Unloaded';
import { useAction } from '../../hooks/useAction';
import { useDisplay } from '../../hooks/useDisplay';
import { useAppDispatch } from '../../hooks/useStore';
import { describeError } from '../../redux/model/errors';
import { FIELD, RATING_KEYS } from '../../redux/model/fields';
import { shotsApi, useShotDetailQuery } from '../../redux/shots/shotsApi';
import { shotDeleted, toastShown } from '../../redux/toast/toastSlice';
import { ShotFacts } from './ShotFacts';

/** @import { Shot } from '../../redux/model/records' */

/** Overall is rated most often, and so has a place on the first screen. */
const TASTE_KEYS = RATING_KEYS.filter((key) => key !== 'overall');

export default function ShotDetailScreen() {
  const dispatch = useAppDispatch();
  const display = useDisplay();
  const { run } = useAction();
  const { id } = /** @type {{ id: string }} */ (useLocalSearchParams());
  const query = useShotDetailQuery(id);
  const [asksAboutBest, setAsksAboutBest] = useState(false);

  if (!query.currentData) {
    return (
      <Screen title="Shot">
        <Unloaded query={query} missing="This shot is no longer in the log" />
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
    if (error) dispatch(toastShown(`Not saved. ${describeError(error)}`));
  }

  const remove = () =>
    run(async () => {
      await dispatch(shotsApi.endpoints.deleteShot.initiate(id)).unwrap();
      dispatch(shotDeleted(shot));
      goBack();
    });

  return (
    <Screen
      title="Shot"
      actions={<IconButton icon="delete-outline" name="Delete" onPress={remove} />}
      footer={
        <Columns least={115} gap={8}>
          <Button grows icon="pencil-outline" label="Edit" onPress={() => openShotEditor({ edit: id })} />
          <Button kind="main" label="Duplicate" onPress={() => openShotEditor({ copy: id })} />
        </Columns>
      }
    >
      <ShotFigures title={shot.beanName} shot={shot} display={display} />
      <Card>
        <ShotFacts shot={shot} display={display} />
        <RatingField label={FIELD.overall.label} value={shot.overall} onChange={(overall) => change({ overall })} />
        <SwitchRow
          title={FIELD.isPersonalBest.label}
          value={shot.isPersonalBest}
          onChange={(isPersonalBest) => change({ isPersonalBest })}
        />
      </Card>
      <ComparisonPanel
        title="vs previous shot (same bean)"
        referenceName="Previous"
        absence="No previous shot"
        shot={shot}
        reference={previous}
        display={display}
      />
      <Later>
        <ComparisonPanel
          title="vs personal best"
          referenceName="Best"
          absence={shot.isPersonalBest ? 'This is the marked personal best' : 'No personal best marked'}
          shot={shot}
          reference={shot.isPersonalBest ? null : best}
          display={display}
        />
        <Button
          icon="compare-horizontal"
          label="Compare with another shot"
          onPress={() => router.push({ pathname: '/compare', params: { shot: id } })}
        />
        <Ratings keys={TASTE_KEYS} {...pick(shot, RATING_KEYS)} onChange={change} />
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
