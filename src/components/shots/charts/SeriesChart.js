import { t } from '@lingui/core/macro';

import { Text } from '@/components/ui/Text';
import { describeSeries, pointsOver } from '@/redux/model/display/dialIn';
import { formatAmount, labelWithUnit } from '@/redux/model/display/format';
import { formatCount } from '@/redux/model/values/text';
import { scaleOf } from '@/redux/model/values/units';
import { Plot } from './Plot';

/** @import { Display } from '@/redux/model/display/format' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @import { Axis } from './plotGeometry' */

/**
 * @param {Field} measure
 * @param {Display} display
 * @returns {Axis}
 */
export function axisOf(measure, display) {
  const label = measure.label();
  if (measure.kind === 'rating') return { title: `${label} (1–5)`, format: String, wholeNumbers: true, domain: [1, 5] };
  if (measure.kind !== 'ratio') return { title: labelWithUnit(measure, display), format: String };
  return { title: t`${label} (yield ÷ dose)`, format: (ratio) => formatAmount(measure, ratio, display) };
}

/**
 * One measure over successive shots.
 * @param {object} props
 * @param {import('@/redux/model/display/dialIn').DialInShot[]} props.shots Oldest first.
 * @param {Field} props.measure
 * @param {string | undefined} props.bestId
 * @param {import('@/redux/model/display/format').Display} props.display
 * @param {number} props.height
 * @param {(shot: { id: string }) => void} props.onOpen
 * @param {number} [props.firstNumber]
 */
export default function SeriesChart({ shots, measure, bestId, display, height, firstNumber, onOpen }) {
  const points = pointsOver(shots, measure, firstNumber);
  if (points.every(({ y }) => y === null))
    return <Text tone="muted">{t`${{ label: measure.label() }} is blank on these shots.`}</Text>;
  const { toShown } = scaleOf(measure, display.tempUnit);
  return (
    <Plot
      joined
      points={points.map((point) => ({ ...point, y: point.y && toShown(point.y) }))}
      x={{ title: t`Shot number`, format: formatCount, wholeNumbers: true }}
      y={axisOf(measure, display)}
      bestId={bestId}
      height={height}
      onOpen={onOpen}
      description={describeSeries(points, measure, 'shot', bestId, display)}
    />
  );
}
