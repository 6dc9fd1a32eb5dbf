import { View } from 'react-native';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { makeStyles, RADIUS, TOUCH } from '@/components/theme/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** @import { ReactNode } from 'react' */
/** @import { IconName } from '@/components/theme/Icon' */

/**
 * A short choice, or an active filter that a tap removes.
 * @param {{ label: string, name?: string, icon?: IconName, isChosen?: boolean, switches?: boolean, shares?: boolean, onPress: () => void }} props
 *   `name` is for a screen reader. One that `switches` is on or off by itself, and not one choice of several. One that
 *   `shares` takes its share of the row's width, with less padding where that is narrow.
 */
export function Chip({ label, name = label, icon, isChosen, switches, shares, onPress }) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={name}
      {...(switches
        ? { role: 'checkbox', 'aria-checked': isChosen }
        : // Phones do not read `aria-current`.
          { 'aria-current': isChosen, accessibilityState: { selected: isChosen } })}
      onPress={onPress}
      style={[styles.target, shares && { flexGrow: 1 }]}
    >
      <View style={[layout.row, styles.chip, isChosen && styles.chosen, shares && { paddingHorizontal: 4 }]}>
        <Text variant="control" tone={isChosen ? 'onAction' : 'ink'} style={layout.shrink}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={18} />}
      </View>
    </Tappable>
  );
}

/** @param {{ label: string, style?: import('react-native').ViewStyle, children: ReactNode }} props */
export const ChipRow = ({ label, style, children }) => (
  <View role="group" aria-label={label} style={[layout.wrap, { rowGap: 0 }, style]}>
    {children}
  </View>
);

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%', justifyContent: 'center', paddingVertical: 3 },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.tint,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.action },
}));
