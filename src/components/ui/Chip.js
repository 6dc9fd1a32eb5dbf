import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { makeStyles, RADIUS, TOUCH } from '@/components/theme/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** @import { ReactNode } from 'react' */
/** @import { IconName } from '@/components/theme/Icon' */

/**
 * A short choice, or an active filter that a tap removes.
 * @param {{ label: string, name?: string, icon?: IconName, isChosen?: boolean, onPress: () => void }} props `name` is for a screen reader.
 */
export function Chip({ label, name = label, icon, isChosen, onPress }) {
  const styles = useStyles();
  return (
    <Tappable aria-label={name} aria-current={isChosen} onPress={onPress} style={styles.target}>
      <View style={[layout.row, styles.chip, isChosen && styles.chosen]}>
        <Text variant="control" tone={isChosen ? 'onAction' : 'ink'} style={layout.shrink}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={18} />}
      </View>
    </Tappable>
  );
}

/**
 * One line of chips, which scrolls sideways.
 * @param {{ label: string, children: ReactNode }} props
 */
export function ChipRow({ label, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%', justifyContent: 'center' },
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
  row: { flexGrow: 0 },
  chips: { gap: 8 },
}));
