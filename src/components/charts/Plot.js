import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import minBy from 'lodash/minBy';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { openShot } from '../routes';
import { TOUCH, useColors } from '../theme';

/** @import { Point } from '../../redux/model/dialIn' */
/** @typedef {{ title: string, format: (value: number) => string, wholeNumbers?: boolean, domain?: number[] }} Axis */

const MARGIN = { top: 24, right: 14, bottom: 36, left: 42 };
const FONT = { fontSize: 11, fontFamily: process.env.EXPO_OS === 'web' ? 'inherit' : undefined };

/**
 * @param {Axis} axis
 * @param {number[]} values
 * @param {number[]} range
 * @param {number} tickCount
 * @param {boolean} endsOnTicks
 */
function scaleFor(axis, values, range, tickCount, endsOnTicks) {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  const margin = most - least < 1e-6 ? 1 : 0;
  const scale = scaleLinear(axis.domain ?? [Math.max(Math.min(least, 0), least - margin), most + margin], range);
  if (endsOnTicks) scale.nice(tickCount);
  const ticks = scale
    .ticks(tickCount)
    .filter(
      (tick) => !axis.wholeNumbers || (Number.isInteger(tick) && (axis.domain || (tick >= least && tick <= most))),
    );
  return { scale, ticks };
}

/**
 * Shots as dots, the marked best as a diamond. A tap opens the nearest. All dots are one path, so
 * thousands draw as quickly as five.
 * @param {object} props
 * @param {Point[]} props.points At least one has a `y`.
 * @param {Axis} props.x
 * @param {Axis} props.y
 * @param {string | undefined} props.bestId
 * @param {string} props.description The same facts, for a screen reader.
 * @param {number} props.height
 * @param {boolean} [props.joined] Joins successive shots. A missing value leaves a gap.
 */
export function Plot({ points, x, y, bestId, description, height, joined }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const present = points.flatMap((point) => (point.y === null ? [] : [{ ...point, y: point.y }]));
  const [left, right, bottom] = [MARGIN.left, width - MARGIN.right, height - MARGIN.bottom];
  const across = scaleFor(
    x,
    points.map((point) => point.x),
    [left + 10, right - 4],
    joined ? 6 : 4,
    !joined,
  );
  const up = scaleFor(
    y,
    present.map((point) => point.y),
    [bottom - 6, MARGIN.top],
    height > 160 ? 4 : 3,
    true,
  );
  const dots = present.map((point) => ({ id: point.id, left: across.scale(point.x), top: up.scale(point.y) }));
  const best = dots.find(({ id }) => id === bestId);

  const isDense = dots.length > 60;
  const radius = isDense ? 1.7 : 3.8;
  const circle = `m${-radius},0a${radius},${radius} 0 1 0 ${2 * radius},0a${radius},${radius} 0 1 0 ${-2 * radius},0`;
  const joins = line(
    (/** @type {Point} */ point) => across.scale(point.x),
    (point) => up.scale(point.y ?? 0),
  )
    .defined((point) => point.y !== null)
    .digits(1);

  /** @param {import('react-native').GestureResponderEvent} event */
  function openNearest({ nativeEvent: { locationX, locationY } }) {
    const distance = (/** @type {typeof dots[number]} */ each) =>
      Math.hypot(each.left - locationX, each.top - locationY);
    const nearest = minBy(dots, distance);
    if (nearest && distance(nearest) <= TOUCH / 2) openShot(nearest);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height }}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={openNearest}
    >
      {width > 0 && (
        <Svg aria-hidden width={width} height={height} pointerEvents="none">
          <Path d={up.ticks.map((tick) => `M${left},${up.scale(tick)}H${right}`).join('')} stroke={colors.rule} />
          <SvgText {...FONT} x={0} y={11} fill={colors.muted}>
            {y.title}
          </SvgText>
          <SvgText {...FONT} x={right} y={height - 3} textAnchor="end" fill={colors.muted}>
            {x.title}
          </SvgText>
          {up.ticks.map((tick) => (
            <SvgText key={tick} {...FONT} x={left - 6} y={up.scale(tick) + 4} textAnchor="end" fill={colors.muted}>
              {y.format(tick)}
            </SvgText>
          ))}
          {across.ticks.map((tick) => (
            <SvgText
              key={tick}
              {...FONT}
              x={across.scale(tick)}
              y={bottom + 14}
              textAnchor="middle"
              fill={colors.muted}
            >
              {x.format(tick)}
            </SvgText>
          ))}
          {joined && (
            <Path
              d={joins(points) ?? ''}
              fill="none"
              stroke={colors.edge}
              strokeWidth={isDense ? 0.5 : 1.25}
              strokeOpacity={isDense ? 0.5 : 1}
            />
          )}
          <Path
            d={dots
              .map((each) => (each === best ? '' : `M${each.left.toFixed(1)},${each.top.toFixed(1)}${circle}`))
              .join('')}
            fill={colors.accent}
          />
          {best && (
            <Path
              d={`M${best.left},${best.top - 8}l8,8l-8,8l-8,-8z`}
              fill={colors.ink}
              stroke={colors.paper}
              strokeWidth={1.5}
            />
          )}
        </Svg>
      )}
    </View>
  );
}
