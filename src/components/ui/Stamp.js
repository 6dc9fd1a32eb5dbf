import { View } from 'react-native';

import { makeStyles, RADIUS } from '@/components/theme/theme';
import { Text } from './Text';

/**
 * A mark, as if stamped on the label.
 * @param {{ label: string }} props
 */
export function Stamp({ label }) {
  const styles = useStyles();
  return (
    <View style={styles.stamp}>
      <Text variant="caption" tone="accent">
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stamp: { borderWidth: 1.5, borderColor: colors.accent, borderRadius: RADIUS, paddingHorizontal: 5 },
}));
