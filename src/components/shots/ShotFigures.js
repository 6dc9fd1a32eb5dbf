import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { useTextSize } from '@/components/theme/textSize';
import { textWidth } from '@/components/theme/textWidth';
import { makeStyles, RADIUS } from '@/components/theme/theme';
import { Footnote } from '@/components/ui/Footnote';
import { usePaneWidth } from '@/components/ui/Panes';
import { Text } from '@/components/ui/Text';
import { formatPulledAt } from '@/redux/model/display/dateText';
import { formatAmount } from '@/redux/model/display/format';
import { FIELD, fieldValue, HEADLINES, shortLabelOf } from '@/redux/model/records/fields';
import { MISSING } from '@/redux/model/values/text';
import { scaleOf } from '@/redux/model/values/units';

/** @import { TextSize } from '@/components/theme/textSize' */
/** @import { NamedShot } from '@/redux/model/records/records' */

const FIGURES = [...new Set([FIELD.doseG, FIELD.yieldG, FIELD.timeS, FIELD.ratio, ...HEADLINES])];
const LARGE_FIGURES = 3;
const PADDING = 14;

/** Text variants with their font sizes, largest first. */
const VARIANTS = /** @type {const} */ ([
  ['figure', 30],
  ['title', 25],
  ['heading', 19],
]);

/** @typedef {{ value: string, unit?: string }} Figure */

/** @param {Figure} figure @param {number} size @param {TextSize} textSize */
const widthOf = ({ value, unit }, size, { forText, roomFor }) =>
  roomFor(value, size).minWidth + (unit ? forText(13) : 0) + PADDING;

/** @param {Figure & { label: string, note?: string | null, type: typeof VARIANTS[number], most: number, isTight: boolean }} props */
function Cell({ label, value, unit, note, type: [variant, size], most, isTight }) {
  const styles = useStyles();
  const textSize = useTextSize();
  const minWidth = Math.min(Math.max(textSize.forText(84), widthOf({ value, unit }, size, textSize)), most);
  return (
    <View accessible style={[styles.cell, { minWidth }]}>
      <Text variant="caption" style={isTight && styles.tight}>
        {label}
      </Text>
      <Text variant={variant} tone={value === MISSING ? 'muted' : 'ink'}>
        {value}
        {unit && value !== MISSING ? <Text variant="number" tone="muted">{` ${unit}`}</Text> : null}
      </Text>
      <Footnote text={note} />
    </View>
  );
}

/**
 * A shot's main numbers, ruled like the label on a bag.
 * @param {{ title: string, shot: NamedShot, display: import('@/redux/model/display/format').ScreenDisplay }} props
 */
export function ShotFigures({ title, shot, display }) {
  const styles = useStyles();
  const textSize = useTextSize();
  const width = usePaneWidth() - 4;
  const cells = FIGURES.map((field) => ({
    key: field.key,
    label: shortLabelOf(field),
    value: formatAmount(field, fieldValue(field, shot), display),
    unit: field.kind === 'rating' ? t`of 5` : scaleOf(field, display.tempUnit).unit,
    note: field.ofGrinder && shot.beanHasOtherGrinder ? shot.grinderName : null,
  }));
  // The first row takes the largest type in which its figures keep their three equal cells.
  const large =
    VARIANTS.find(([, size]) =>
      cells.slice(0, LARGE_FIGURES).every((cell) => widthOf(cell, size, textSize) <= width / LARGE_FIGURES),
    ) ?? VARIANTS[2];
  // Long captions drop their letter spacing, so that they fit without breaking.
  const isTight = cells.some(
    ({ label }) => textWidth(label.toUpperCase(), textSize.type.caption) + PADDING + 4 > width / LARGE_FIGURES,
  );
  return (
    <View style={styles.grid}>
      <View style={[layout.spread, styles.band]}>
        <Text variant="caption" tone="onBand" style={layout.shrink}>
          {title}
        </Text>
        <Text variant="small" tone="onBand" style={layout.shrink}>
          {formatPulledAt(shot, display)}
        </Text>
      </View>
      {cells.map(({ key, ...cell }, index) => (
        <Cell key={key} {...cell} type={index < LARGE_FIGURES ? large : VARIANTS[2]} most={width} isTight={isTight} />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // The gaps show the rule colour behind the cells.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    backgroundColor: colors.rule,
    borderWidth: 1,
    borderColor: colors.band,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  band: { width: '100%', paddingHorizontal: 14, paddingVertical: 8, backgroundColor: colors.band },
  tight: { letterSpacing: 0 },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '30%',
    paddingLeft: PADDING,
    paddingVertical: 10,
    backgroundColor: colors.paper,
  },
}));
