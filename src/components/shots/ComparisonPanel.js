import { t } from '@lingui/core/macro';
import partition from 'lodash/partition';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { useTextSize } from '@/components/theme/textSize';
import { makeStyles, TOUCH } from '@/components/theme/theme';
import { Card, Section } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { usePaneWidth } from '@/components/ui/Panes';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { compareShots } from '@/redux/model/display/comparison';
import { formatPulledAt } from '@/redux/model/display/dateText';
import { listEventsBetween } from '@/redux/model/display/eventText';

/** @import { NamedShot } from '@/redux/model/records/records' */

/** @typedef {import('@/redux/model/display/comparison').ComparisonRow & { isItem?: boolean }} ComparisonRow */

const [DIFFERENCE_WIDTH, VALUE_WIDTH, PADDING] = [108, 66, 42];

/** Values longer than this, such as names and notes, get a line each instead of standing side by side. */
const LONGEST_BESIDE = 14;

const useIsNarrow = () => usePaneWidth() < useTextSize().forText(DIFFERENCE_WIDTH + 2 * VALUE_WIDTH) + PADDING;

/** @param {{ referenceName: string }} props */
function Headings({ referenceName }) {
  const styles = useStyles();
  const { roomFor } = useTextSize();
  if (useIsNarrow()) return null;
  return [referenceName, t`This`].map((name) => (
    <Text key={name} variant="caption" style={[styles.value, roomFor(name)]}>
      {name}
    </Text>
  ));
}

/** @param {{ row: ComparisonRow, referenceName: string }} props */
function Row({ row: { label, difference, reference, current, changed, isItem }, referenceName }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { roomFor } = useTextSize();
  const isStacked = isNarrow || Math.max(reference.length, current.length) > LONGEST_BESIDE;
  const isShownOnce = !changed && reference === current && (isStacked || isItem);
  const tone = changed ? 'ink' : 'muted';
  /** @param {string} name @param {string} value */
  const valueProps = (name, value) =>
    isStacked
      ? { style: styles.stacked, children: `${name}: ${value}` }
      : { style: [styles.value, roomFor(value)], children: value };
  return (
    <View
      accessible
      role="group"
      aria-label={t`${label} ${difference}. Other shot: ${reference}. This shot: ${current}.`}
      style={[styles.row, changed && styles.changed]}
    >
      <Text
        variant={changed ? 'control' : 'cell'}
        tone={tone}
        style={styles.difference}
      >{`${label} ${difference}`}</Text>
      {isShownOnce ? (
        <Text variant="cell" tone="muted" style={styles.shared}>
          {current}
        </Text>
      ) : (
        <>
          <Text variant="cell" tone="muted" {...valueProps(referenceName, reference)} />
          <Text variant="cell" tone={tone} {...valueProps(t`This`, current)} />
        </>
      )}
    </View>
  );
}

/**
 * Other facts of two shots, as a cell of a Card.
 * @param {{ rows: ComparisonRow[], referenceName: string }} props
 */
export function ComparisonRows({ rows, referenceName }) {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      <View aria-hidden style={styles.row}>
        <View style={styles.difference} />
        <Headings referenceName={referenceName} />
      </View>
      {rows.map((row) => (
        <Row key={row.key} row={row} referenceName={referenceName} />
      ))}
    </View>
  );
}

/**
 * Every field of a shot against another. A change gets a tint, never a colour for good or bad. The fields that neither
 * shot has share one line.
 * @param {object} props
 * @param {string} props.title
 * @param {NamedShot} props.shot
 * @param {NamedShot | null} props.reference
 * @param {string} props.referenceName
 * @param {string} [props.absence] What to say when there is no reference.
 * @param {import('@/redux/model/display/format').ScreenDisplay} props.display
 * @param {(shot: NamedShot) => void} props.onOpen
 */
export function ComparisonPanel({ title, shot, reference, referenceName, absence, display, onOpen }) {
  const styles = useStyles();
  const events = reference ? listEventsBetween([reference, shot], display) : [];
  const [blankRows, rows] = partition(reference ? compareShots(reference, shot, display) : [], 'isBlankInBoth');
  const blankFields = blankRows.map(({ label }) => label).join(', ');
  return (
    <Section title={title}>
      {reference ? (
        <Card>
          <Tappable
            aria-label={t`Open the shot from ${{ when: formatPulledAt(reference, display) }}`}
            onPress={() => onOpen(reference)}
            style={[styles.row, styles.head]}
          >
            <Text variant="small" tone="accent" style={styles.difference}>
              {formatPulledAt(reference, display)}
            </Text>
            <Headings referenceName={referenceName} />
          </Tappable>
          <View style={styles.rows}>
            {rows.map((row) => (
              <Row key={row.key} row={row} referenceName={referenceName} />
            ))}
            <Footnote text={blankFields && t`Blank in both: ${{ fields: blankFields }}`} style={styles.blank} />
          </View>
          {events.length > 0 && (
            <View accessible style={styles.events}>
              <Text variant="caption">{t`Between these shots`}</Text>
              <Text variant="cell">{events.join('\n')}</Text>
            </View>
          )}
        </Card>
      ) : (
        <Card padded>
          <Text tone="muted" style={layout.shrink}>
            {absence}
          </Text>
        </Card>
      )}
    </Section>
  );
}

const useStyles = makeStyles((colors, { forText }) => ({
  head: { minHeight: TOUCH, alignItems: 'center', alignContent: 'center' },
  rows: { paddingVertical: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: 14, paddingVertical: 3 },
  blank: { paddingHorizontal: 14, paddingVertical: 6 },
  events: { gap: 2, paddingHorizontal: 14, paddingVertical: 10 },
  changed: { backgroundColor: colors.tint },
  difference: { flexGrow: 3, flexShrink: 1, flexBasis: forText(DIFFERENCE_WIDTH), minWidth: 0 },
  value: { flexGrow: 1, flexShrink: 1, flexBasis: forText(VALUE_WIDTH), textAlign: 'right' },
  shared: { flexShrink: 1, minWidth: 0, marginLeft: 'auto', textAlign: 'right' },
  stacked: { width: '100%', paddingLeft: 12 },
}));
