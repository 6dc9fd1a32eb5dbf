import { Path, Text as SvgText } from 'react-native-svg';

import { useTextSize } from '@/components/theme/textSize';
import { useColors } from '@/components/theme/theme';

/** @import { Axis, layOutAxes } from './plotGeometry' */

export const LABEL_SIZE = 11;

/** @param {{ x: number, y: number, anchor: 'middle' | 'end', text: string }} props */
const Label = ({ anchor, text, ...place }) => (
  <SvgText
    {...place}
    textAnchor={anchor}
    fill={useColors().muted}
    fontSize={useTextSize().forText(LABEL_SIZE)}
    fontFamily={process.env.EXPO_OS === 'web' ? 'inherit' : undefined}
  >
    {text}
  </SvgText>
);

/**
 * A plot's level lines, and the labels of both axes.
 * @param {{ axes: ReturnType<typeof layOutAxes>, x: Axis, y: Axis, height: number }} props
 */
export function Grid({ axes: { across, up, left, right }, x, y, height }) {
  const colors = useColors();
  const fontSize = useTextSize().forText(LABEL_SIZE);
  return (
    <>
      <Path d={up.ticks.map((tick) => `M${left},${up.place(tick)}H${right}`).join('')} stroke={colors.rule} />
      {up.ticks.map((tick) => (
        <Label key={tick} x={left - 6} y={up.place(tick) + fontSize / 3} anchor="end" text={y.format(tick)} />
      ))}
      {across.ticks.map((tick) => (
        <Label key={tick} x={across.place(tick)} y={height - fontSize / 3} anchor="middle" text={x.format(tick)} />
      ))}
    </>
  );
}
