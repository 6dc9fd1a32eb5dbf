import { View } from 'react-native';

import { describeSeries, grindPoints, MEASURES } from '../../redux/model/dialIn';
import { countOf } from '../../redux/model/text';
import { layout } from '../layout';
import { Text } from '../Text';
import { Plot } from './Plot';
import { VALUE_AXES } from './SeriesChart';

/**
 * Time against grind setting, a chart for each grinder.
 * @param {object} props
 * @param {import('../../redux/model/dialIn').DialInShot[]} props.shots
 * @param {import('../../redux/model/records').Equipment[]} props.grinders
 * @param {string | undefined} props.bestId
 * @param {import('../../redux/model/format').Display} props.display
 * @param {number} props.height
 */
export default function GrindCharts({ shots, grinders, bestId, display, height }) {
  const { grinders: groups, leftOut } = grindPoints(shots);
  return (
    <View style={layout.stack}>
      {groups.map(({ grinderId, points }) => (
        <View key={grinderId} style={layout.tight}>
          <Text variant="caption">{grinders.find(({ id }) => id === grinderId)?.name ?? 'No grinder'}</Text>
          <Plot
            points={points}
            x={{ title: 'Grind setting', format: String }}
            y={VALUE_AXES.time}
            bestId={bestId}
            height={height}
            description={describeSeries(points, MEASURES.time, 'grind', bestId, display)}
          />
        </View>
      ))}
      {leftOut > 0 && (
        <Text
          variant="small"
          tone="muted"
        >{`${countOf(leftOut, 'shot')} left out: no time, or a grind that is not a number.`}</Text>
      )}
    </View>
  );
}
