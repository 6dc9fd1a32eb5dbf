import sumBy from 'lodash/sumBy';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { layout } from '@/components/theme/layout';
import { useTextSize } from '@/components/theme/textSize';
import { textWidth } from '@/components/theme/textWidth';
import { makeStyles, RADIUS, TOUCH } from '@/components/theme/theme';
import { usePaneWidth } from './Panes';
import { pressOnSpace } from './Tappable';
import { Text } from './Text';

const PADDING = 4;

/**
 * One choice of a few, side by side. Paper's SegmentedButtons do not tell a browser which is chosen.
 * @template {string | number} T
 * @param {object} props
 * @param {string} props.label
 * @param {{ value: T, label: string, name?: string }[]} props.options `name` is for a screen reader.
 * @param {T | null} props.value
 * @param {(value: T) => void} props.onChange Also called for the value that is chosen already.
 */
export function Segments({ label, options, value, onChange }) {
  const styles = useStyles();
  const { type } = useTextSize();
  // Smaller type often spares a second row.
  const isTight =
    sumBy(options, (option) => 1 + Math.max(TOUCH, textWidth(option.label, type.control) + 2 * PADDING)) >
    usePaneWidth();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const choose = () => onChange(option.value);
        return (
          <TouchableRipple
            key={option.value}
            role="radio"
            aria-label={option.name ?? option.label}
            aria-checked={isChosen}
            onPress={choose}
            {...pressOnSpace(choose)}
            style={[styles.segment, isTight && styles.tight, isChosen && styles.chosen]}
          >
            <Text
              variant={isTight ? 'smallStrong' : 'control'}
              tone={isChosen ? 'onAction' : 'ink'}
              style={layout.centered}
            >
              {option.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // The gaps show the edge colour behind the segments, as rules.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    padding: 1,
    borderRadius: RADIUS,
    backgroundColor: colors.edge,
    overflow: 'hidden',
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH,
    minWidth: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: PADDING,
    backgroundColor: colors.paper,
  },
  tight: { paddingHorizontal: PADDING / 2 },
  chosen: { backgroundColor: colors.action },
}));
