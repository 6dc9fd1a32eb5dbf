import { t } from '@lingui/core/macro';

import { Text } from '@/components/ui/Text';
import { describeSeries, pointsByAge, pointsOver } from '@/redux/model/display/dialIn';
import { formatAmount, labelWithUnit, placesOf } from '@/redux/model/display/format';
import { withMarks } from '@/redux/model/values/numbers';
import { formatCount } from '@/redux/model/values/text';
import { scaleOf } from '@/redux/model/values/units';
import { Plot } from './Plot';

/** @import { Display } from '@/redux/model/display/format' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @import { Axis } from '@/components/shots/plot/plotGeometry' */

/**
 * @param {Field} measure
 * @param {Display} display
 * @returns {Axis}
 */
export function axisOf(measure, display) {
  const label = measure.label();
  if (measure.kind === 'rating') return { title: `${label} (1–5)`, format: String, wholeNumbers: true, domain: [1, 5] };
  if (measure.kind !== 'ratio') return { title: labelWithUnit(measure, display), format: withMarks };
  return {
    title: t`${label} (yield ÷ dose)`,
    format: (ratio) => formatAmount(measure, ratio, display),
    places: placesOf(measure, display),
  };
}

/**
 * @param {import('@/redux/model/display/dialIn').DialInShot[]} shots
 * @returns {Axis}
 */
export const ageAxisOf = (shots) => ({
  title: shots.some(({ freezes }) => freezes?.length)
    ? t`Days since roast, not counting frozen days`
    : t`Days since roast`,
  format: formatCount,
  wholeNumbers: true,
});

/**
 * One measure over successive shots, or along the bean's age.
 * @param {import('./Plot').ChartProps & { measure: Field, firstNumber?: number }} props
 */
export default function SeriesChart({ measure, firstNumber, ...chart }) {
  const { shots, byAgeOf, bestId, display } = chart;
  const points = byAgeOf ? pointsByAge(shots, measure, byAgeOf) : pointsOver(shots, measure, firstNumber);
  if (points.every(({ y }) => y === null))
    return <Text tone="muted">{t`${{ label: measure.label() }} is not recorded for these shots.`}</Text>;
  const { toShown } = scaleOf(measure, display.tempUnit);
  return (
    <Plot
      {...chart}
      joined={!byAgeOf}
      points={points.map((point) => ({ ...point, y: point.y && toShown(point.y) }))}
      x={byAgeOf ? ageAxisOf(shots) : { title: t`Shot number`, format: formatCount, wholeNumbers: true }}
      y={axisOf(measure, display)}
      description={describeSeries(points, measure, byAgeOf ? 'age' : 'shot', bestId, display)}
    />
  );
}
