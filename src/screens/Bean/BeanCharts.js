import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { GrindCharts, SeriesChart } from '@/components/shots/charts/lazyCharts';
import { layout } from '@/components/theme/layout';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { SwitchRow } from '@/components/ui/Rows';
import { Segments } from '@/components/ui/Segments';
import { openShot } from '@/hooks/routes';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { setupChanges } from '@/redux/model/display/dialIn';
import { FIELD, fieldValue, MEASURES, shortLabelOf, SHOT_FIELDS } from '@/redux/model/records/fields';
import { SetupChanges } from './SetupChanges';

/** @import { Field } from '@/redux/model/records/fields' */

const HEIGHT = 240;

/**
 * The choice "Grind" charts time against grind. The other measures are listed under More, if any shot has a value for
 * them.
 */
const FIRST_CHARTS = [FIELD.timeS, FIELD.ratio, FIELD.overall, FIELD.grindSetting];
const MORE = 'more';

/** @param {Field} field */
const toOption = (field) => ({ value: field.key, label: shortLabelOf(field) });

/**
 * @param {object} props
 * @param {import('@/redux/model/display/dialIn').DialInShot[]} props.shots
 * @param {import('@/redux/model/records/records').Bean} props.bean
 * @param {number} props.firstNumber
 * @param {string | undefined} props.bestId
 * @param {import('@/redux/model/display/format').ScreenDisplay} props.display
 */
export function BeanCharts({ bean, firstNumber, ...props }) {
  const [chart, setChart] = useState(FIELD.timeS);
  const [isByAge, setByAge] = useState(false);
  const { roastDate } = bean;
  const byAgeOf = isByAge && roastDate ? { ...bean, roastDate } : undefined;
  const changes = props.shots
    .map((shot, index) => ({
      id: shot.id,
      number: firstNumber + index,
      tags: setupChanges(shot, props.shots[index - 1], props.display),
    }))
    .filter(({ tags }) => tags.length > 0);
  const shared = {
    ...props,
    byAgeOf,
    ringedIds: new Set(changes.map(({ id }) => id)),
    height: HEIGHT,
    onOpen: openShot,
  };
  const others = MEASURES.filter(
    (field) => !FIRST_CHARTS.includes(field) && props.shots.some((shot) => fieldValue(field, shot) !== null),
  );
  const isFirst = FIRST_CHARTS.includes(chart);
  const choose = (/** @type {string} */ key) => setChart(SHOT_FIELDS.find((field) => field.key === key) ?? others[0]);
  const grinders = useLibraryQuery().data?.grinders ?? [];
  return (
    <View role="region" aria-label={t`Charts`} style={layout.stack}>
      <Segments
        label={t`Chart`}
        options={[...FIRST_CHARTS.map(toOption), ...(others.length > 0 ? [{ value: MORE, label: t`More` }] : [])]}
        value={isFirst ? chart.key : MORE}
        onChange={choose}
      />
      {!isFirst && (
        <Segments label={t`More charts`} options={others.map(toOption)} value={chart.key} onChange={choose} />
      )}
      <Card>
        <View style={{ minHeight: HEIGHT + 24, justifyContent: 'center', paddingVertical: 12, paddingLeft: 14 }}>
          {chart === FIELD.grindSetting ? (
            <GrindCharts {...shared} grinders={grinders} />
          ) : (
            <SeriesChart {...shared} firstNumber={firstNumber} measure={chart} />
          )}
          <Footnote text={props.bestId && t`◆ Personal best`} />
          <SetupChanges changes={changes} />
        </View>
        {roastDate && <SwitchRow title={t`By the bean’s age`} value={isByAge} onChange={setByAge} />}
      </Card>
      <Footnote text={!roastDate && t`Add a roast date to chart these shots by the bean’s age.`} />
    </View>
  );
}
