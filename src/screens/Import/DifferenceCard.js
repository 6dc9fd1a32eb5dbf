import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { makeStyles, RADIUS } from '@/components/theme/theme';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Text } from '@/components/ui/Text';
import { useDisplay } from '@/hooks/useDisplay';
import { ChoiceOfVersion } from './ChoiceOfVersion';
import { describeDifference } from './differenceText';

/** @import { Difference } from '@/redux/model/readers/plan/outcome' */
/** @import { Choosing } from './ChoiceOfVersion' */
/** @import { DifferenceRow, FindItem } from './differenceText' */
/** @typedef {Choosing & { findItem: FindItem, showsTimes: boolean }} CardContext */

const STRONG = /** @type {const} */ ({ variant: 'control', tone: 'ink' });
const FAINT = /** @type {const} */ ({ variant: 'cell', tone: 'muted' });

/** @param {{ row: DifferenceRow }} props */
function Row({ row: { label, texts, differs, holds } }) {
  const styles = useStyles();
  const [local, file] = texts.map((text, index) => (holds[index] ? t`${text} (in the log afterwards)` : text));
  return (
    <View accessible role="group" aria-label={t`${label}. On this device: ${local}. In the file: ${file}.`}>
      <Text variant="hint" tone="muted" style={styles.label}>
        {label}
      </Text>
      <View style={styles.pair}>
        {texts.map((text, index) => (
          <View key={index} style={[layout.fill, styles.value, holds[index] && styles.holds]}>
            <Text {...(differs && (holds[index] || !holds[1 - index]) ? STRONG : FAINT)}>{text}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/**
 * A local record beside the file's version of it. The values that the log has afterwards are tinted.
 * @param {CardContext & { difference: Difference }} props
 */
export function DifferenceCard({ difference, findItem, showsTimes, ...choosing }) {
  const styles = useStyles();
  const { title, detail, rows } = describeDifference(difference, { display: useDisplay(), findItem, showsTimes });
  return (
    <View role="group" aria-label={`${title}, ${detail}`}>
      <Card>
        <View style={styles.head}>
          <Text variant="number">{title}</Text>
          <Footnote text={detail} />
        </View>
        <View style={styles.table}>
          <View aria-hidden style={styles.pair}>
            {[t`This device`, t`The file`].map((side) => (
              <Text key={side} variant="caption" style={[layout.fill, styles.label]}>
                {side}
              </Text>
            ))}
          </View>
          {rows.map((row) => (
            <Row key={row.key} row={row} />
          ))}
          {difference.offer && (
            <View style={styles.choice}>
              <ChoiceOfVersion label={t`Version to keep`} offers={[difference.offer]} {...choosing} />
            </View>
          )}
        </View>
      </Card>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  head: { paddingHorizontal: 14, paddingVertical: 10 },
  table: { gap: 6, paddingHorizontal: 8, paddingVertical: 10 },
  pair: { flexDirection: 'row', gap: 4 },
  label: { paddingHorizontal: 6 },
  value: { paddingHorizontal: 6, paddingVertical: 3, borderRadius: RADIUS },
  holds: { backgroundColor: colors.tint },
  choice: { paddingTop: 4 },
}));
