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
import { NoteLine } from './NoteLine';

/** @import { TextSize } from '@/components/theme/textSize' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @import { NamedShot } from '@/redux/model/records/records' */

/** These and the grind are set in large type. */
const MEASURED = [FIELD.doseG, FIELD.yieldG, FIELD.timeS];
const COLUMNS = 3;
const PADDING = 14;

/** The least room between a figure and the rule on its right. */
const CLEARANCE = 6;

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

/** @type {(text: string, width: number, textSize: TextSize) => boolean} */
const fitsInTwoLines = (text, width, { type }) =>
  textWidth(text, type.small) <= 2 * width && text.split(' ').every((word) => textWidth(word, type.small) <= width);

/** @param {Figure & { label: string, note?: string | null, type: typeof VARIANTS[number], most: number, isTight: boolean, isMinor: boolean, fillsRow?: boolean }} props */
function Cell({ label, value, unit, note, type: [variant, size], most, isTight, isMinor, fillsRow }) {
  const styles = useStyles();
  const textSize = useTextSize();
  const minWidth = Math.min(Math.max(textSize.forText(84), widthOf({ value, unit }, size, textSize)), most);
  return (
    <View accessible style={[styles.cell, { minWidth }, fillsRow && styles.wholeRow]}>
      <Text variant="caption" style={isTight && styles.tight}>
        {label}
      </Text>
      <Text variant={variant} tone={value === MISSING ? 'muted' : 'ink'} style={isMinor && styles.minor}>
        {value}
        {unit && value !== MISSING ? <Text variant="number" tone="muted">{` ${unit}`}</Text> : null}
      </Text>
      <Footnote text={note} />
    </View>
  );
}

/**
 * A shot's main numbers, ruled like the label on a bag.
 * @param {object} props
 * @param {string} props.title
 * @param {NamedShot} props.shot
 * @param {import('@/redux/model/display/format').ScreenDisplay} props.display
 * @param {boolean} [props.showsNote]
 */
export function ShotFigures({ title, shot, display, showsNote }) {
  const styles = useStyles();
  const textSize = useTextSize();
  const width = usePaneWidth() - 4;
  const cellWidth = width / COLUMNS;
  /** @param {Field} field */
  const cellOf = (field) => ({
    label: shortLabelOf(field),
    value: formatAmount(field, fieldValue(field, shot), display),
    unit: field.kind === 'rating' ? t`of 5` : scaleOf(field, display.tempUnit).unit,
  });
  /** The largest type in which these figures keep their equal cells. @param {Field[]} fields */
  const typeFor = (fields) =>
    VARIANTS.find(([, size]) =>
      fields.every((field) => widthOf(cellOf(field), size, textSize) + CLEARANCE <= cellWidth),
    );
  const large = typeFor(MEASURED) ?? VARIANTS[2];
  const grindType = typeFor([FIELD.grindSetting, ...MEASURED]);
  // A setting in words, or a grinder with a long name, has the first row to itself.
  const grindFillsRow =
    !typeFor([FIELD.grindSetting]) || !fitsInTwoLines(shot.grinderName ?? '', cellWidth - PADDING, textSize);
  // Long captions drop their letter spacing, so that they fit without breaking.
  const isTight = HEADLINES.some(
    (field) => textWidth(shortLabelOf(field).toUpperCase(), textSize.type.caption) + PADDING + 4 > cellWidth,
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
      {HEADLINES.map((field) => (
        <Cell
          key={field.key}
          {...cellOf(field)}
          type={MEASURED.includes(field) ? large : VARIANTS[2]}
          most={width}
          isTight={isTight}
          isMinor={!MEASURED.includes(field) && field !== FIELD.grindSetting}
          {...(field === FIELD.grindSetting && {
            type: grindType ?? VARIANTS[2],
            note: shot.grinderName,
            fillsRow: grindFillsRow,
          })}
        />
      ))}
      {showsNote && <NoteLine note={shot.notes} style={styles.note} />}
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
  note: { width: '100%', paddingHorizontal: PADDING, paddingVertical: 9, backgroundColor: colors.paper },
  wholeRow: { flexBasis: '100%', paddingRight: PADDING },
  // A smaller figure stands on the baseline of the large one beside it.
  minor: { marginTop: 'auto', paddingBottom: 2 },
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
