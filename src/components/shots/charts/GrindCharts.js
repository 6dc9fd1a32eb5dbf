import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Text } from '@/components/ui/Text';
import { describeSeries, grindPoints } from '@/redux/model/display/dialIn';
import { equipmentNameOf } from '@/redux/model/display/itemText';
import { FIELD } from '@/redux/model/records/fields';
import { asTyped } from '@/redux/model/values/numbers';
import { Plot } from './Plot';
import { ageAxisOf, axisOf } from './SeriesChart';

const CHARTS_AT_FIRST = 2;
const CHARTS_A_TAP = 10;

/**
 * Time against grind setting, or the setting along the bean's age. Each grinder has a chart.
 * @param {import('./Plot').ChartProps & { grinders: import('@/redux/model/records/records').Equipment[] }} props
 */
export default function GrindCharts({ grinders, ...chart }) {
  const { shots, byAgeOf, bestId, display } = chart;
  const { grinders: groups, leftOut } = grindPoints(shots, byAgeOf);
  const grindAxis = { title: t`Grind setting`, format: asTyped };
  const axes = byAgeOf ? { x: ageAxisOf(shots), y: grindAxis } : { x: grindAxis, y: axisOf(FIELD.timeS, display) };
  const [shown, setShown] = useState(CHARTS_AT_FIRST);
  return (
    <View style={layout.stack}>
      {groups.slice(0, shown).map(({ grinderId, points }) => (
        <View key={grinderId} style={layout.tight}>
          <Text variant="caption">{equipmentNameOf(grinderId, grinders) ?? t`No grinder`}</Text>
          <Plot
            {...chart}
            {...axes}
            points={points}
            description={
              byAgeOf
                ? describeSeries(points, FIELD.grindSetting, 'age', bestId, display)
                : describeSeries(points, FIELD.timeS, 'grind', bestId, display)
            }
          />
        </View>
      ))}
      {groups.length > shown && (
        <Button kind="plain" label={t`Show more`} onPress={() => setShown(shown + CHARTS_A_TAP)} />
      )}
      {leftOut > 0 && (
        <Footnote
          text={
            byAgeOf
              ? plural(leftOut, {
                  one: '# shot is left out because its grind is not a number.',
                  other: '# shots are left out because their grind is not a number.',
                })
              : plural(leftOut, {
                  one: '# shot left out: no time, or a grind that is not a number.',
                  other: '# shots left out: no time, or a grind that is not a number.',
                })
          }
        />
      )}
    </View>
  );
}
