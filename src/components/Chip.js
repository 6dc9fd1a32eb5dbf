import { Icon } from './Icon';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, RADIUS, TOUCH } from './theme';
import { View } from 'react-native';

/**
 * An active filter. A tap removes it.
 * @param {{ label: string, onRemove: () => void }} props
 */
export function Chip({ label, onRemove }) {
  const styles = useStyles();
  return (
    <Tappable aria-label={`Remove ${label}`} onPress={onRemove} style={styles.target}>
      <View style={[layout.row, styles.chip]}>
        <Text variant="control" style={layout.shrink}>
          {label}
        </Text>
        <Icon name="close" size={18} />
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TOUCH, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.tint,
  },
}));
