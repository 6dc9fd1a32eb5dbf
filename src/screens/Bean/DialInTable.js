import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { forText, GUTTER, makeStyles, RADIUS, TOUCH } from '@/components/theme/theme';
import { Footnote } from '@/components/ui/Footnote';
import { ListCell } from '@/components/ui/List';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { openShot } from '@/hooks/routes';
import { dialInCells } from '@/redux/model/display/dialIn';
import { HEADLINES, shortLabelOf } from '@/redux/model/records/fields';

/** @import { DialInShot } from '@/redux/model/display/dialIn' */

/** @param {{ isPinned: boolean }} props A pinned copy lies over the list, outside its padding. */
export function DialInHead({ isPinned }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, styles.head, isPinned && styles.pinned]}>
      <Text variant="hint" tone="onBand" style={styles.number}>
        #
      </Text>
      {HEADLINES.map((field) => (
        <Text key={field.key} variant="hint" tone="onBand" style={styles.cell}>
          {[shortLabelOf(field), field.unit].filter(Boolean).join('\n')}
        </Text>
      ))}
    </View>
  );
}

/** @param {{ shot: DialInShot, before?: DialInShot, number: number, isBest: boolean, grinderName?: string, display: import('@/redux/model/display/format').Display }} props */
export function DialInRow({ shot, before, number, isBest, grinderName, display }) {
  const styles = useStyles();
  const cells = dialInCells(shot, before, display);
  const spoken = cells
    .map(({ label, text, changed }) => (changed ? t`${label} ${text}, changed` : `${label} ${text}`))
    .concat(grinderName ?? [])
    .join('; ');
  return (
    <ListCell isFirst={false}>
      <Tappable
        aria-label={isBest ? t`Shot ${number}, marked best: ${spoken}` : t`Shot ${number}: ${spoken}`}
        onPress={() => openShot(shot)}
        style={styles.row}
      >
        <Text variant="hint" tone={isBest ? 'ink' : 'muted'} style={styles.number}>
          {isBest ? `${number}\n◆` : number}
        </Text>
        {cells.map(({ label, text, changed }) => (
          <Text
            key={label}
            variant={changed ? 'control' : 'cell'}
            style={[styles.cell, styles.value, changed && styles.changed]}
          >
            {text}
          </Text>
        ))}
        <Footnote text={grinderName} style={styles.grinder} />
      </Tappable>
    </ListCell>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: 2,
    minHeight: TOUCH,
    paddingHorizontal: 4,
  },
  head: {
    alignItems: 'flex-start',
    paddingHorizontal: 5,
    paddingVertical: 6,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    backgroundColor: colors.band,
  },
  pinned: { marginHorizontal: GUTTER },
  number: { width: forText(32), textAlign: 'center' },
  cell: { flexGrow: 1, flexBasis: forText(38), minWidth: 0, textAlign: 'center' },
  value: { paddingVertical: 5, borderRadius: RADIUS },
  grinder: { width: '100%', paddingLeft: forText(32) + 8, paddingBottom: 4 },
  changed: { backgroundColor: colors.tint },
}));
