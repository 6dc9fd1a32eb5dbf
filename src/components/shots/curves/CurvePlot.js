import { extent, min } from 'd3-array';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Grid, LABEL_SIZE } from '@/components/shots/plot/Grid';
import { dotsPath, layOutAxes, linePath } from '@/components/shots/plot/plotGeometry';
import { useTextSize } from '@/components/theme/textSize';
import { useColors } from '@/components/theme/theme';
import { LONGEST_GAP_S } from '@/redux/model/values/samples';

/** @import { Sample } from '@/redux/model/values/samples' */
/** @import { GestureResponderEvent } from 'react-native' */
/** @import { Axis } from '@/components/shots/plot/plotGeometry' */

/** The two lines differ in more than colour. */
export function useStrokes() {
  const colors = useColors();
  return {
    own: { stroke: colors.accent, strokeWidth: 2.25 },
    reference: { stroke: colors.muted, strokeWidth: 1.25, strokeDasharray: '4 3' },
  };
}

/**
 * The samples, with null wherever the line breaks. A long curve has long steps, which are no gaps.
 * @param {Sample[]} samples
 */
function withBreaks(samples) {
  const intervals = samples.map(([seconds], at) => seconds - samples[at - 1]?.[0]);
  const longestS = Math.max(LONGEST_GAP_S, 1.5 * (min(intervals) ?? 0));
  return samples.flatMap((sample, at) => (intervals[at] > longestS ? [null, sample] : [sample]));
}

/**
 * One series over time, drawn over another shot's. It has no words: whoever shows it gives its facts as text.
 * @param {object} props
 * @param {Sample[]} props.samples
 * @param {Sample[]} [props.reference]
 * @param {number} props.height At the usual text size.
 * @param {number} [props.leastS] The time axis is at least this long, so that a growing curve does not rescale it all the time.
 * @param {number} [props.leastValue] The same for the other axis.
 * @param {boolean} [props.fromZero]
 * @param {{ seconds: number, values: (number | null)[] }} [props.cursor] With the value of each line there, the own one first.
 * @param {(seconds: number) => void} [props.onPoint] A finger touches this time, or moves to it.
 */
export default function CurvePlot({
  samples,
  reference = [],
  height: usualHeight,
  leastS = 1,
  leastValue = 1,
  fromZero = true,
  cursor,
  onPoint,
}) {
  const [colors, strokes] = [useColors(), useStrokes()];
  const [width, setWidth] = useState(0);
  const leftOnPage = useRef(0);
  const fontSize = useTextSize().forText(LABEL_SIZE);
  const height = usualHeight + 3 * (fontSize - LABEL_SIZE);

  const [least = 0, most = 0] = extent([...samples, ...reference], ([, value]) => value);
  const lengthS = Math.max(leastS, samples.at(-1)?.[0] ?? 0, reference.at(-1)?.[0] ?? 0);
  /** @type {(...domain: [number, number]) => Axis} */
  const axis = (...domain) => ({ title: '', format: String, places: 0, leastLetters: 3, domain });
  const [x, y] = [{ ...axis(0, lengthS), places: undefined }, axis(fromZero ? 0 : least, Math.max(most, leastValue))];
  const axes = layOutAxes([], { x, y, joined: true }, { width, height, fontSize });
  const { across, up } = axes;

  /** A scale can read a little below zero. @param {Sample} sample */
  const spotOf = ([seconds, value]) => ({ left: across.place(seconds), top: up.place(Math.max(0, value)) });
  /** @param {Sample[]} line */
  const pathOf = (line) => linePath(withBreaks(line).map((sample) => sample && spotOf(sample)));

  /** By the page, since `locationX` counts from whatever the finger has moved onto. @param {GestureResponderEvent} event */
  function point({ nativeEvent }) {
    const share =
      (nativeEvent.pageX - leftOnPage.current - across.place(0)) / (across.place(lengthS) - across.place(0));
    onPoint?.(Math.min(Math.max(share, 0), 1) * lengthS);
  }

  return (
    <View
      style={[styles.plot, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => onPoint !== undefined}
      onResponderGrant={(event) => {
        leftOnPage.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        point(event);
      }}
      onResponderMove={point}
    >
      {width > 0 && (
        <Svg aria-hidden width={width} height={height} pointerEvents="none">
          <Grid axes={axes} x={x} y={y} height={height} />
          <Path d={pathOf(reference)} fill="none" {...strokes.reference} />
          <Path d={pathOf(samples)} fill="none" strokeLinejoin="round" strokeLinecap="round" {...strokes.own} />
          {cursor && (
            <Path d={`M${across.place(cursor.seconds)},0V${height - 8 - 1.4 * fontSize}`} stroke={colors.ink} />
          )}
          {cursor?.values.map(
            (value, line) =>
              value !== null && (
                <Path
                  key={line}
                  d={dotsPath([spotOf([cursor.seconds, value])], 3.5)}
                  fill={line === 0 ? colors.accent : 'none'}
                  stroke={colors.ink}
                />
              ),
          )}
        </Svg>
      )}
    </View>
  );
}

// In a browser, a drag up or down scrolls the screen, and one across reads the curve.
const styles = StyleSheet.create({ plot: /** @type {{}} */ ({ userSelect: 'none', touchAction: 'pan-y' }) });
