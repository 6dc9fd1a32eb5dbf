import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Grid, LABEL_SIZE } from '@/components/shots/plot/Grid';
import { diamondPath, dotsPath, layOutAxes, linePath, spotsUnder } from '@/components/shots/plot/plotGeometry';
import { useTextSize } from '@/components/theme/textSize';
import { TOUCH, useColors } from '@/components/theme/theme';
import { Text } from '@/components/ui/Text';
import { ShotChooser } from './ShotChooser';

/** @import { Axis } from '@/components/shots/plot/plotGeometry' */

/**
 * What every chart takes, and hands on to its Plot.
 * @typedef {object} ChartProps
 * @property {import('@/redux/model/display/dialIn').DialInShot[]} shots Oldest first.
 * @property {import('@/redux/model/display/dialIn').DatedBean} [byAgeOf] The chart runs along this bean's age.
 * @property {string | undefined} bestId
 * @property {Set<string>} [ringedIds] The shots whose setup differs from the shot before.
 * @property {import('@/redux/model/display/format').ScreenDisplay} display
 * @property {number} height At the usual text size, titles included.
 * @property {(shot: { id: string }) => void} onOpen
 */

const TITLES_HEIGHT = 32;
const DENSE_FROM = 60;

/**
 * Shots as dots, the marked best as a diamond. A tap opens the nearest, or lists the shots whose dots overlap there.
 * @param {ChartProps & {
 *   points: import('@/redux/model/display/dialIn').Point[],
 *   x: Axis,
 *   y: Axis,
 *   description: string,
 *   joined?: boolean,
 * }} props At least one point has a `y`. `description` has the same facts for a screen reader, and `joined`
 *   joins successive shots.
 */
export function Plot({
  shots,
  points,
  x,
  y,
  bestId,
  ringedIds,
  display,
  description,
  height: usualHeight,
  joined,
  onOpen,
}) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [overlapping, setOverlapping] = useState(/** @type {ChartProps['shots']} */ ([]));
  const fontSize = useTextSize().forText(LABEL_SIZE);
  const height = usualHeight - TITLES_HEIGHT + 3 * (fontSize - LABEL_SIZE);
  const axes = layOutAxes(points, { x, y, joined }, { width, height, fontSize });
  const { across, up } = axes;
  const spots = points.map((point) =>
    point.y === null ? null : { id: point.id, left: across.place(point.x), top: up.place(point.y) },
  );
  const dots = spots.filter((spot) => spot !== null);
  const best = dots.find(({ id }) => id === bestId);
  const ringed = dots.filter(({ id }) => ringedIds?.has(id));
  const isDense = dots.length > DENSE_FROM;
  const radius = isDense ? 1.7 : 3.8;

  /**
   * Runs on a press. In a browser that is the click itself, so no later click can land on the screen that opens.
   * @param {{ nativeEvent: { locationX: number, locationY: number, offsetX?: number, offsetY?: number } }} event
   */
  function open({ nativeEvent: { locationX, locationY, offsetX = locationX, offsetY = locationY } }) {
    const ids = new Set(spotsUnder({ left: offsetX, top: offsetY }, dots, TOUCH / 2, radius).map(({ id }) => id));
    const found = shots.filter(({ id }) => ids.has(id));
    if (found.length === 1) onOpen(found[0]);
    else setOverlapping(found.reverse());
  }

  return (
    <>
      <View accessible role="img" aria-label={description}>
        <Text variant="hint" tone="muted">
          {y.title}
        </Text>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={{ height }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onPress={open}
        >
          {width > 0 && (
            <Svg aria-hidden width={width} height={height} pointerEvents="none">
              <Grid axes={axes} x={x} y={y} height={height} />
              {joined && (
                <Path d={linePath(spots)} fill="none" stroke={colors.edge} strokeWidth={isDense ? 0.25 : 1.25} />
              )}
              <Path
                d={dotsPath(
                  dots.filter((dot) => dot !== best),
                  radius,
                )}
                fill={colors.accent}
              />
              {ringed.length > 0 && (
                <Path
                  d={dotsPath(ringed, 2 * radius + 1)}
                  fill="none"
                  stroke={colors.ink}
                  strokeWidth={isDense ? 0.75 : 1.25}
                />
              )}
              {best && <Path d={diamondPath(best)} fill={colors.ink} stroke={colors.paper} strokeWidth={1.5} />}
            </Svg>
          )}
        </Pressable>
        <Text variant="hint" tone="muted" style={styles.xTitle}>
          {x.title}
        </Text>
      </View>
      {overlapping.length > 0 && (
        <ShotChooser
          shots={overlapping}
          bestId={bestId}
          display={display}
          onDismiss={() => setOverlapping([])}
          onChoose={(shot) => {
            setOverlapping([]);
            onOpen(shot);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ xTitle: { textAlign: 'right', paddingRight: 14 } });
