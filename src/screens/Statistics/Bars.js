import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { makeStyles, TOUCH } from '@/components/theme/theme';
import { Card } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { countOf } from '@/redux/model/values/countOf';
import { formatCount } from '@/redux/model/values/text';

const TALLEST = 96;

/** @typedef {{ lines: string[], name: string, count: number, onPress: () => void }} Bar */

/**
 * Counts as columns. Each is a button that says its count, which is the chart's text too.
 * @param {{ label: string, bars: Bar[] }} props
 */
export function Bars({ label, bars }) {
  const styles = useStyles();
  const most = Math.max(1, ...bars.map(({ count }) => count));
  return (
    <Card>
      <View role="group" aria-label={label} style={styles.bars}>
        {bars.map(({ lines, name, count, onPress }) => (
          <Tappable
            key={name}
            aria-label={`${name}: ${countOf(count, 'shots')}`}
            disabled={count === 0}
            onPress={onPress}
            style={styles.column}
          >
            <Text variant="smallStrong">{formatCount(count)}</Text>
            <View style={[styles.bar, { height: Math.max(1, (TALLEST * count) / most) }]} />
            <Text variant="hint" tone="muted" style={layout.centered}>
              {lines.join('\n')}
            </Text>
          </Tappable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles((colors, { forText }) => ({
  bars: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: 6, paddingVertical: 12 },
  column: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: TOUCH,
    maxWidth: forText(96),
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
  },
  bar: { width: '62%', backgroundColor: colors.accent },
}));
