import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { forText, makeStyles, TOUCH } from '@/components/theme/theme';
import { Card, Section } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { compareShots } from '@/redux/model/display/comparison';
import { formatPulledAt } from '@/redux/model/display/dateText';

/** @import { NamedShot } from '@/redux/model/records/records' */

/** @param {{ row: import('@/redux/model/display/comparison').ComparisonRow }} props */
function Row({ row: { label, difference, reference, current, changed } }) {
  const styles = useStyles();
  // Names and notes can be long, and then get a line each.
  const valueStyle = [styles.value, Math.max(reference.length, current.length) > 22 && styles.longValue];
  return (
    <View
      accessible
      role="group"
      aria-label={t`${label} ${difference}. Other shot: ${reference}. This shot: ${current}.`}
      style={[styles.row, changed && styles.changed]}
    >
      <Text
        variant={changed ? 'control' : 'cell'}
        tone={changed ? 'ink' : 'muted'}
        style={styles.difference}
      >{`${label} ${difference}`}</Text>
      <Text variant="cell" tone="muted" style={valueStyle}>
        {reference}
      </Text>
      <Text variant="cell" tone={changed ? 'ink' : 'muted'} style={valueStyle}>
        {current}
      </Text>
    </View>
  );
}

/**
 * Every field of a shot against another. A change gets a tint, never a colour for good or bad.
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
  return (
    <Section title={title}>
      {reference ? (
        <Card>
          <Tappable
            aria-label={t`Open the shot of ${{ when: formatPulledAt(reference, display) }}`}
            onPress={() => onOpen(reference)}
            style={[styles.row, styles.head]}
          >
            <Text variant="small" tone="accent" style={styles.difference}>
              {formatPulledAt(reference, display)}
            </Text>
            <Text variant="caption" style={styles.value}>
              {referenceName}
            </Text>
            <Text variant="caption" style={styles.value}>{t`This`}</Text>
          </Tappable>
          <View style={styles.rows}>
            {compareShots(reference, shot, display).map((row) => (
              <Row key={row.key} row={row} />
            ))}
          </View>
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

const useStyles = makeStyles((colors) => ({
  head: { minHeight: TOUCH, alignItems: 'center', alignContent: 'center' },
  rows: { paddingVertical: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: 14, paddingVertical: 5 },
  changed: { backgroundColor: colors.tint },
  difference: { flexGrow: 3, flexShrink: 1, flexBasis: forText(108), minWidth: 0 },
  value: { flexGrow: 1, flexShrink: 1, flexBasis: forText(66), minWidth: 0, textAlign: 'right' },
  longValue: { flexBasis: '100%', textAlign: 'left' },
}));
