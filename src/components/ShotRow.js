import { View } from 'react-native';

import { FIELD } from '../redux/model/fields';
import { formatAmount, formatRatio, formatValue } from '../redux/model/format';
import { ratioOf } from '../redux/model/numbers';
import { joinFacts } from '../redux/model/text';
import { layout } from './layout';
import { openShot } from './routes';
import { Stamp } from './Stamp';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { forText, makeStyles } from './theme';

/** @import { Shot } from '../redux/model/records' */

/**
 * A shot's numbers, in two lines.
 * @template {Shot} T
 * @param {{ shot: T, caption: string, display: import('../redux/model/format').Display, onPress?: (shot: T) => void }} props
 */
export function ShotRow({ shot, caption, display, onPress = openShot }) {
  const styles = useStyles();
  const grind = shot.grindSetting !== null && `Grind ${shot.grindSetting}`;
  return (
    <Tappable onPress={() => onPress(shot)} style={styles.row}>
      <View style={layout.row}>
        <Text variant="small" tone="muted" style={layout.fill}>
          {joinFacts(caption, grind)}
        </Text>
        {shot.isPersonalBest && <Stamp label="Best" />}
      </View>
      <View style={styles.numbers}>
        <Text variant="number" style={styles.weights}>
          {`${formatAmount(FIELD.doseG, shot.doseG, display)} → ${formatValue(FIELD.yieldG, shot.yieldG, display)}`}
        </Text>
        <Text variant="number" style={styles.figure}>
          {formatValue(FIELD.timeS, shot.timeS, display)}
        </Text>
        <Text variant="number" style={styles.figure}>
          {formatRatio(ratioOf(shot))}
        </Text>
        <Text variant="number" tone="accent" style={styles.rating}>
          {shot.overall === null ? '' : `${shot.overall}/5`}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(() => ({
  row: { gap: 3, paddingHorizontal: 14, paddingVertical: 10 },
  numbers: { flexDirection: 'row', flexWrap: 'wrap' },
  weights: { flexGrow: 2, flexBasis: Math.min(forText(112), 220) },
  figure: { flexGrow: 1, flexBasis: forText(56) },
  rating: { minWidth: forText(28), textAlign: 'right' },
}));
