import { t } from '@lingui/core/macro';
import { useWindowDimensions, View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { forText, makeStyles, RADIUS, TYPE } from '@/components/theme/theme';
import { Footnote } from '@/components/ui/Footnote';
import { Text } from '@/components/ui/Text';
import { formatPulledAt } from '@/redux/model/display/dateText';
import { formatAmount } from '@/redux/model/display/format';
import { FIELD, fieldValue, HEADLINES, shortLabelOf } from '@/redux/model/records/fields';
import { MISSING } from '@/redux/model/values/text';
import { scaleOf } from '@/redux/model/values/units';

/** @import { NamedShot } from '@/redux/model/records/records' */

const FIGURES = [...new Set([FIELD.doseG, FIELD.yieldG, FIELD.timeS, FIELD.ratio, ...HEADLINES])];
const LARGE_FIGURES = 3;

/** @param {{ label: string, value: string, unit?: string, note?: string | null, large?: boolean }} props */
function Cell({ label, value, unit, note, large }) {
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
      <Footnote text={note} />
    </View>
  );
}

/**
 * A shot's main numbers, ruled like the label on a bag.
 * @param {{ title: string, shot: NamedShot, display: import('@/redux/model/display/format').ScreenDisplay }} props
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
      {FIGURES.map((field, index) => (
        <Cell
          key={field.key}
          large={index < LARGE_FIGURES}
          label={shortLabelOf(field)}
          value={formatAmount(field, fieldValue(field, shot), display)}
          note={field.ofGrinder && shot.beanHasOtherGrinder ? shot.grinderName : null}
          unit={field.kind === 'rating' ? t`of 5` : scaleOf(field, display.tempUnit).unit}
        />
      ))}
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
