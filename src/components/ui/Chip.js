import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { makeStyles, RADIUS, TOUCH } from '@/components/theme/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

/**
 * An active filter. A tap removes it.
 * @param {{ label: string, onRemove: () => void }} props
 */
export function Chip({ label, onRemove }) {
  const styles = useStyles();
  return (
    <Tappable aria-label={t`Remove ${label}`} onPress={onRemove} style={styles.target}>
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
