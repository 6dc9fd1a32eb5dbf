import { describeSeries, pointsOver, MEASURES } from '../../redux/model/dialIn';
import { formatRatio } from '../../redux/model/format';
import { formatCount } from '../../redux/model/text';
import { Text } from '../Text';
import { Plot } from './Plot';

/** @type {Record<'time' | 'ratio' | 'overall', import('./plotGeometry').Axis>} */
export const VALUE_AXES = {
  time: { title: 'Time (s)', format: String },
  ratio: { title: 'Ratio (yield ÷ dose)', format: (ratio) => formatRatio(ratio) },
  overall: { title: 'Overall (1–5)', format: String, wholeNumbers: true, domain: [1, 5] },
};

/**
 * One measure over successive shots.
 * @param {object} props
 * @param {import('../../redux/model/dialIn').DialInShot[]} props.shots Oldest first.
 * @param {keyof typeof VALUE_AXES} props.measure
 * @param {string | undefined} props.bestId
 * @param {import('../../redux/model/format').Display} props.display
 * @param {number} props.height
 * @param {number} [props.firstNumber]
 */
export default function SeriesChart({ shots, measure, bestId, display, height, firstNumber }) {
  const points = pointsOver(shots, MEASURES[measure], firstNumber);
  if (points.every(({ y }) => y === null))
    return <Text tone="muted">{`${MEASURES[measure].label} is blank on these shots.`}</Text>;
  return (
    <Plot
      joined
      points={points}
      x={{ title: 'Shot number', format: formatCount, wholeNumbers: true }}
      y={VALUE_AXES[measure]}
      bestId={bestId}
      height={height}
      description={describeSeries(points, MEASURES[measure], 'shot', bestId, display)}
    />
  );
}
