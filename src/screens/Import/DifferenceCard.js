import { t } from '@lingui/core/macro';
import { useWindowDimensions, View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { useTextSize } from '@/components/theme/textSize';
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

const sides = () => [t`This device`, t`The file`];

/** @param {{ row: DifferenceRow, isStacked: boolean }} props */
function Row({ row: { label, texts, differs, holds }, isStacked }) {
  const styles = useStyles();
  const [local, file] = texts.map((text, index) => (holds[index] ? t`${text} (will be kept)` : text));
  return (
    <View accessible role="group" aria-label={t`${label}. On this device: ${local}. In the file: ${file}.`}>
      <Text variant={isStacked ? 'number' : 'hint'} tone={isStacked ? 'ink' : 'muted'} style={styles.label}>
        {label}
      </Text>
      <View style={!isStacked && styles.pair}>
        {texts.map((text, index) => (
          <View key={index} style={[!isStacked && layout.fill, styles.value, holds[index] && styles.holds]}>
            {isStacked && <Text variant="caption">{sides()[index]}</Text>}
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
  // Large text leaves no room for two columns.
  const { forText } = useTextSize();
  const isStacked = useWindowDimensions().width < forText(260);
  const { title, detail, rows } = describeDifference(difference, { display: useDisplay(), findItem, showsTimes });
  return (
    <View role="group" aria-label={`${title}, ${detail}`}>
      <Card>
        <View style={styles.head}>
          <Text variant="number">{title}</Text>
          <Footnote text={detail} />
        </View>
        <View style={styles.table}>
          {!isStacked && rows.length > 0 && (
            <View aria-hidden style={styles.pair}>
              {sides().map((side) => (
                <Text key={side} variant="caption" style={[layout.fill, styles.label]}>
                  {side}
                </Text>
              ))}
            </View>
          )}
          {rows.map((row) => (
            <Row key={row.key} row={row} isStacked={isStacked} />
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
