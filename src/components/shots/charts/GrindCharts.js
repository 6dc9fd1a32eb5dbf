import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { Footnote } from '@/components/ui/Footnote';
import { Text } from '@/components/ui/Text';
import { describeSeries, grindPoints } from '@/redux/model/display/dialIn';
import { FIELD } from '@/redux/model/records/fields';
import { Plot } from './Plot';
import { axisOf } from './SeriesChart';

/**
 * Time against grind setting, a chart for each grinder.
 * @param {object} props
 * @param {import('@/redux/model/display/dialIn').DialInShot[]} props.shots
 * @param {import('@/redux/model/records/records').Equipment[]} props.grinders
 * @param {string | undefined} props.bestId
 * @param {import('@/redux/model/display/format').Display} props.display
 * @param {number} props.height
 * @param {(shot: { id: string }) => void} props.onOpen
 */
export default function GrindCharts({ shots, grinders, bestId, display, height, onOpen }) {
  const { grinders: groups, leftOut } = grindPoints(shots);
  return (
    <View style={layout.stack}>
      {groups.map(({ grinderId, points }) => (
        <View key={grinderId} style={layout.tight}>
          <Text variant="caption">{grinders.find(({ id }) => id === grinderId)?.name ?? t`No grinder`}</Text>
          <Plot
            points={points}
            x={{ title: t`Grind setting`, format: String }}
            y={axisOf(FIELD.timeS, display)}
            bestId={bestId}
            height={height}
            onOpen={onOpen}
            description={describeSeries(points, FIELD.timeS, 'grind', bestId, display)}
          />
        </View>
      ))}
      {leftOut > 0 && (
        <Footnote
          text={plural(leftOut, {
            one: '# shot left out: no time, or a grind that is not a number.',
            other: '# shots left out: no time, or a grind that is not a number.',
          })}
        />
      )}
    </View>
  );
}
