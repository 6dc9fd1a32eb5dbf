import { t } from '@lingui/core/macro';
import { useWindowDimensions, View } from 'react-native';

import { NoteLine } from '@/components/shots/NoteLine';
import { layout } from '@/components/theme/layout';
import { useTextSize } from '@/components/theme/textSize';
import { makeStyles, RADIUS, TOUCH } from '@/components/theme/theme';
import { Footnote } from '@/components/ui/Footnote';
import { ListCell } from '@/components/ui/List';
import { usePaneWidth } from '@/components/ui/Panes';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { openShot } from '@/hooks/routes';
import { dialInCells } from '@/redux/model/display/dialIn';
import { formatAmount } from '@/redux/model/display/format';
import { HEADLINES, shortLabelOf } from '@/redux/model/records/fields';
import { fitColumns } from './dialInColumns';

/** @import { DialInShot } from '@/redux/model/display/dialIn' */
/** @import { Display } from '@/redux/model/display/format' */

const NUMBER_WIDTH = 24;
const PADDING_AND_GAPS = 22;

/**
 * Each column is as wide as its usual value and its heading, so that the headings and the rows line up.
 * @param {Display} display
 */
function useColumns(display) {
  const { forText, roomFor, type } = useTextSize();
  const isSmall = useWindowDimensions().width < 360;
  const fontSize = isSmall ? 13 : 14.5;
  const columns = fitColumns(
    HEADLINES.map((field) => {
      const usual = formatAmount(
        field,
        field.kind === 'ratio' ? 2 : 20,
        display,
        field.range || field.derive ? undefined : 2,
      );
      return {
        head: shortLabelOf(field),
        width: field.kind === 'rating' ? forText(24) : roomFor(usual, fontSize).minWidth,
      };
    }),
    usePaneWidth() - forText(NUMBER_WIDTH) - PADDING_AND_GAPS,
    type.hint,
  );
  return {
    columns,
    variants: isSmall ? /** @type {const} */ (['small', 'smallStrong']) : /** @type {const} */ (['cell', 'control']),
    /** @param {number} index @param {string} [text] */
    styleOf: (index, text = '') => ({
      flexBasis: columns[index].width,
      ...roomFor(text.split(' ')[0], fontSize),
    }),
  };
}

/** @param {{ display: Display }} props */
export function DialInHead({ display }) {
  const styles = useStyles();
  const { columns, styleOf } = useColumns(display);
  return (
    <View aria-hidden style={[styles.row, styles.head]}>
      <Text variant="hint" tone="onBand" style={styles.number}>
        #
      </Text>
      {HEADLINES.map((field, index) => (
        <Text key={field.key} variant="hint" tone="onBand" style={[styles.cell, styleOf(index)]}>
          {[columns[index].head, field.unit].filter(Boolean).join('\n')}
        </Text>
      ))}
    </View>
  );
}

/**
 * @param {object} props
 * @param {DialInShot} props.shot
 * @param {DialInShot} [props.before]
 * @param {number} props.number
 * @param {boolean} props.isBest
 * @param {string} props.caption The shot's day if it differs from the row above, and its grinder if the bean has had
 *   several.
 * @param {string[]} props.changes Of the settings that have no column.
 * @param {Display} props.display
 */
export function DialInRow({ shot, before, number, isBest, caption, changes, display }) {
  const styles = useStyles();
  const { variants, styleOf } = useColumns(display);
  const { roomFor } = useTextSize();
  const cells = dialInCells(shot, before, display);
  const spoken = cells
    .map(({ label, text, changed }) => (changed ? t`${label} ${text}, changed` : `${label} ${text}`))
    .concat(changes, caption || [], shot.notes ?? [])
    .join('; ');
  return (
    <ListCell isFirst={false}>
      <Tappable
        aria-label={isBest ? t`Shot ${number}, personal best: ${spoken}` : t`Shot ${number}: ${spoken}`}
        onPress={() => openShot(shot)}
        style={styles.row}
      >
        <Footnote text={caption} style={styles.caption} />
        <Text
          variant="hint"
          tone={isBest ? 'ink' : 'muted'}
          style={[styles.number, String(number).length > 3 && roomFor(String(number), 12.5)]}
        >
          {isBest ? `${number}\n◆` : number}
        </Text>
        {cells.map(({ label, text, changed }, index) => (
          <Text
            key={label}
            variant={variants[Number(changed)]}
            style={[styles.cell, styleOf(index, text), styles.value, changed && styles.changed]}
          >
            {text}
          </Text>
        ))}
        {changes.length > 0 && (
          <View style={[layout.wrap, styles.below]}>
            {changes.map((change) => (
              <Text key={change} variant="smallStrong" style={[layout.shrink, styles.changed, styles.otherChange]}>
                {change}
              </Text>
            ))}
          </View>
        )}
        <NoteLine note={shot.notes} style={styles.below} />
      </Tappable>
    </ListCell>
  );
}

const useStyles = makeStyles((colors, { forText }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 2,
    minHeight: TOUCH,
    padding: 4,
  },
  head: {
    alignItems: 'flex-start',
    paddingHorizontal: 5,
    paddingVertical: 6,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    backgroundColor: colors.band,
  },
  caption: { width: '100%', paddingHorizontal: 6, paddingBottom: 2 },
  below: { width: '100%', gap: 4, paddingHorizontal: 6, paddingVertical: 2 },
  otherChange: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS },
  number: { width: forText(NUMBER_WIDTH), textAlign: 'center' },
  cell: { flexGrow: 1, textAlign: 'center' },
  value: { paddingVertical: 5, borderRadius: RADIUS },
  changed: { backgroundColor: colors.tint },
}));
