import { t } from '@lingui/core/macro';
import clamp from 'lodash/clamp';
import round from 'lodash/round';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { layout } from '@/components/theme/layout';
import { Text } from '@/components/ui/Text';
import { linesOf, readingAt } from '@/redux/model/display/curveFacts';
import { formatValue, labelWithUnit } from '@/redux/model/display/format';
import { FIELD } from '@/redux/model/records/fields';
import { lengthOf } from '@/redux/model/values/samples';
import { MISSING } from '@/redux/model/values/text';
import { scaleOf } from '@/redux/model/values/units';
import CurvePlot, { useStrokes } from './CurvePlot';

/** @import { Sample, Series } from '@/redux/model/values/samples' */

/** The seconds by which each key, or a screen reader's swipe, moves the cursor. @type {Record<string, number>} */
const STEPS = {
  ...{ increment: 1, ArrowRight: 1, ArrowUp: 1, PageUp: 5, End: Infinity },
  ...{ decrement: -1, ArrowLeft: -1, ArrowDown: -1, PageDown: -5, Home: -Infinity },
};

/**
 * A piece of each line, with its name or its value. The other shot's stands first, as in a comparison's columns.
 * @param {{ texts: (string | undefined)[] }} props The own line's, and the other's.
 */
function Legend({ texts }) {
  const strokes = Object.values(useStrokes());
  return (
    <View style={[layout.wrap, styles.legend]}>
      {[1, 0]
        .filter((line) => texts[line])
        .map((line) => (
          <View key={line} style={[layout.row, layout.tight]}>
            <Svg aria-hidden width={18} height={4}>
              <Path d="M0,2H18" {...strokes[line]} />
            </Svg>
            <Text variant="smallStrong" tone={line === 0 ? 'accent' : 'muted'}>
              {texts[line]}
            </Text>
          </View>
        ))}
    </View>
  );
}

/**
 * A plot for each series, along one time axis. A finger, the arrow keys or a screen reader move one cursor through all.
 * @param {object} props
 * @param {Series[]} props.curves This shot's, and perhaps that of another.
 * @param {string[]} props.names Of the two shots.
 * @param {import('@/redux/model/display/format').Display} props.display
 */
export function CurveChart({ curves, names, display }) {
  const lines = linesOf(curves);
  const lengthS = Math.max(...curves.map(lengthOf));
  const [pointedS, setPointedS] = useState(/** @type {number | null} */ (null));
  const seconds = pointedS === null ? null : round(clamp(pointedS, 0, lengthS), 1);
  const time = formatValue(FIELD.timeS, seconds ?? 0, display, 1);
  /** @param {string} key */
  const step = (key) => setPointedS(Math.round(seconds ?? 0) + STEPS[key]);

  /** @param {(typeof lines)[number]} line */
  const valuesOf = ({ key }) => curves.map((curve) => readingAt(curve, key, seconds ?? 0));
  /** @param {(typeof lines)[number]} line */
  const textsOf = (line) =>
    valuesOf(line).map((value, at) => curves[at][line.key] && formatValue(line.field, value, display));
  const spoken = lines.map((line) => {
    const [own = MISSING, other] = textsOf(line);
    return `${line.field.label()} ${own}${other ? ` (${names[1]}: ${other})` : ''}`;
  });

  return (
    <View
      accessible
      focusable
      role="slider"
      aria-label={t`Time on the curve`}
      aria-valuemin={0}
      aria-valuemax={Math.ceil(lengthS)}
      aria-valuenow={Math.round(seconds ?? 0)}
      aria-valuetext={[time, ...spoken].join(', ')}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      {...{
        onKeyDown(/** @type {KeyboardEvent} */ event) {
          if (!(event.key in STEPS)) return;
          event.preventDefault();
          step(event.key);
        },
      }}
      style={styles.chart}
    >
      <View style={layout.spread}>
        <Text variant={seconds === null ? 'small' : 'smallStrong'} tone={seconds === null ? 'muted' : 'ink'}>
          {seconds === null ? t`Touch to read` : t`At ${time}`}
        </Text>
        {curves.length > 1 && <Legend texts={names} />}
      </View>
      {lines.map((line, index) => {
        const { toShown } = scaleOf(line.field, display.tempUnit);
        /** @type {Sample[][]} */
        const [own, reference] = line.samples.map((samples) => samples.map(([at, value]) => [at, toShown(value)]));
        const values = valuesOf(line).map((value) => (value === null ? null : toShown(value)));
        return (
          <View key={line.key}>
            <View style={layout.spread}>
              <Text variant="small" tone="muted">
                {labelWithUnit(line.field, display)}
              </Text>
              {seconds !== null && <Legend texts={textsOf(line)} />}
            </View>
            <CurvePlot
              samples={own}
              reference={reference}
              height={index === 0 ? 150 : 92}
              leastS={lengthS}
              fromZero={line.field.kind !== 'temperature'}
              cursor={seconds === null ? undefined : { seconds, values }}
              onPoint={setPointedS}
            />
          </View>
        );
      })}
      <Text variant="hint" tone="muted" style={styles.timeTitle}>
        {labelWithUnit(FIELD.timeS, display)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6, paddingHorizontal: 14, paddingVertical: 10 },
  legend: { columnGap: 12, rowGap: 0 },
  timeTitle: { textAlign: 'right', marginTop: -4, paddingRight: 14 },
});
