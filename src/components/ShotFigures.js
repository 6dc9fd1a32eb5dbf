import { useWindowDimensions, View } from 'react-native';

import { formatPulledAt } from '../redux/model/dateText';
import { FIELD } from '../redux/model/fields';
import { formatAmount, formatRatio, formatValue } from '../redux/model/format';
import { ratioOf } from '../redux/model/numbers';
import { MISSING } from '../redux/model/text';
import { layout } from './layout';
import { Text } from './Text';
import { forText, makeStyles, RADIUS, TYPE } from './theme';

/** @param {{ label: string, value: string, unit?: string, large?: boolean }} props */
function Cell({ label, value, unit, large }) {
  const styles = useStyles();
  const isTight = useWindowDimensions().width < 360 || value.length > 4;
  return (
    <View accessible style={styles.cell}>
      <Text variant="caption">{label}</Text>
      <Text
        variant={!large ? 'heading' : isTight ? 'title' : 'figure'}
        style={large && styles.figure}
        tone={value === MISSING ? 'muted' : 'ink'}
      >
        {value}
        {unit && value !== MISSING ? <Text variant="number" tone="muted">{` ${unit}`}</Text> : null}
      </Text>
    </View>
  );
}

/**
 * A shot's main numbers, ruled like the label on a bag.
 * @param {{ title: string, shot: import('../redux/model/records').Shot, display: import('../redux/model/format').ScreenDisplay }} props
 */
export function ShotFigures({ title, shot, display }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      <View style={[layout.spread, styles.band]}>
        <Text variant="caption" tone="onBand" style={layout.shrink}>
          {title}
        </Text>
        <Text variant="small" tone="onBand" style={layout.shrink}>
          {formatPulledAt(shot, display)}
        </Text>
      </View>
      {
        /** @type {const} */ (['doseG', 'yieldG', 'timeS']).map((key) => (
          <Cell
            key={key}
            large
            label={FIELD[key].label}
            value={formatAmount(FIELD[key], shot[key], display)}
            unit={FIELD[key].unit}
          />
        ))
      }

      <Cell label="Ratio" value={formatRatio(ratioOf(shot))} />
      <Cell label="Grind" value={shot.grindSetting ?? MISSING} />
      <Cell label="Overall" value={formatValue(FIELD.overall, shot.overall, display)} unit="of 5" />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // The gaps show the rule colour behind the cells.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    backgroundColor: colors.rule,
    borderWidth: 1,
    borderColor: colors.band,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  band: { width: '100%', paddingHorizontal: 14, paddingVertical: 8, backgroundColor: colors.band },

  figure: { lineHeight: TYPE.figure.lineHeight },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '30%',
    minWidth: forText(94),
    paddingLeft: 14,
    paddingVertical: 10,
    backgroundColor: colors.paper,
  },
}));
