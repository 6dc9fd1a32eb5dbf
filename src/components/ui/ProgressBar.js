import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { makeStyles } from '@/components/theme/theme';
import { Text } from './Text';

/** @param {{ step: string, fraction: number }} props */
export function ProgressBar({ step, fraction }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={step}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={layout.tight}
    >
      <View style={layout.spread}>
        <Text variant="caption" style={layout.shrink}>
          {step}
        </Text>
        <Text variant="caption">{`${percent}%`}</Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: 10, padding: 1, borderWidth: 1, borderColor: colors.edge, backgroundColor: colors.paper },
  done: { height: '100%', backgroundColor: colors.accent },
}));
