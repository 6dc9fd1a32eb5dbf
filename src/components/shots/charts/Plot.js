import minBy from 'lodash/minBy';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { TOUCH, useColors } from '@/components/theme/theme';
import { diamondPath, dotsPath, linePath, scaleFor } from './plotGeometry';

/** @import { Axis, Spot } from './plotGeometry' */

const MARGIN = { top: 24, right: 14, bottom: 36, left: 42 };
const DENSE_FROM = 60;

/** @param {{ x: number, y: number, anchor: 'start' | 'middle' | 'end', text: string }} props */
const Label = ({ anchor, text, ...place }) => (
  <SvgText
    {...place}
    textAnchor={anchor}
    fill={useColors().muted}
    fontSize={11}
    fontFamily={process.env.EXPO_OS === 'web' ? 'inherit' : undefined}
  >
    {text}
  </SvgText>
);

/**
 * Shots as dots, the marked best as a diamond. A tap opens the nearest.
 * @param {object} props
 * @param {import('@/redux/model/display/dialIn').Point[]} props.points At least one has a `y`.
 * @param {Axis} props.x
 * @param {Axis} props.y
 * @param {string | undefined} props.bestId
 * @param {string} props.description The same facts, for a screen reader.
 * @param {number} props.height
 * @param {(shot: { id: string }) => void} props.onOpen
 * @param {boolean} [props.joined] Joins successive shots.
 */
export function Plot({ points, x, y, bestId, description, height, joined, onOpen }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [left, right, bottom] = [MARGIN.left, width - MARGIN.right, height - MARGIN.bottom];
  const [xs, ys] = [points.map((point) => point.x), points.flatMap((point) => point.y ?? [])];
  const across = scaleFor(x, xs, { from: left + 10, to: right - 4, tickCount: joined ? 6 : 4, endsOnTicks: !joined });
  const up = scaleFor(y, ys, { from: bottom - 6, to: MARGIN.top, tickCount: height > 160 ? 4 : 3, endsOnTicks: true });
  const spots = points.map((point) =>
    point.y === null ? null : { id: point.id, left: across.place(point.x), top: up.place(point.y) },
  );
  const dots = spots.filter((spot) => spot !== null);
  const best = dots.find(({ id }) => id === bestId);
  const isDense = dots.length > DENSE_FROM;

  /** @param {import('react-native').GestureResponderEvent} event */
  function openNearest({ nativeEvent: { locationX, locationY } }) {
    const distance = (/** @type {Spot} */ spot) => Math.hypot(spot.left - locationX, spot.top - locationY);
    const nearest = minBy(dots, distance);
    if (nearest && distance(nearest) <= TOUCH / 2) onOpen(nearest);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={openNearest}
    >
      {width > 0 && (
        <Svg aria-hidden width={width} height={height} pointerEvents="none">
          <Path d={up.ticks.map((tick) => `M${left},${up.place(tick)}H${right}`).join('')} stroke={colors.rule} />
          <Label x={0} y={11} anchor="start" text={y.title} />
          <Label x={right} y={height - 3} anchor="end" text={x.title} />
          {up.ticks.map((tick) => (
            <Label key={tick} x={left - 6} y={up.place(tick) + 4} anchor="end" text={y.format(tick)} />
          ))}
          {across.ticks.map((tick) => (
            <Label key={tick} x={across.place(tick)} y={bottom + 14} anchor="middle" text={x.format(tick)} />
          ))}
          {joined && <Path d={linePath(spots)} fill="none" stroke={colors.edge} strokeWidth={isDense ? 0.25 : 1.25} />}
          <Path
            d={dotsPath(
              dots.filter((dot) => dot !== best),
              isDense ? 1.7 : 3.8,
            )}
            fill={colors.accent}
          />
          {best && <Path d={diamondPath(best)} fill={colors.ink} stroke={colors.paper} strokeWidth={1.5} />}
        </Svg>
      )}
    </View>
  );
}
