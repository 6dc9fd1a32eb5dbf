import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { makeStyles } from '@/components/theme/theme';
import { Text, Unit } from '@/components/ui/Text';
import { useScaleState } from '@/hooks/useScale';
import { useAppSelector } from '@/hooks/useStore';
import { FIELD } from '@/redux/model/records/fields';
import { formatNumber, ratioOf } from '@/redux/model/values/numbers';
import { MISSING } from '@/redux/model/values/text';
import { weightsOf } from '@/redux/shots/editor/weighed';

/** @param {{ label: string, unit?: string, value: string | null, isLarge?: boolean }} props */
function Figure({ label, unit, value, isLarge }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption">
        {label}
        {unit ? <Unit text={unit} /> : null}
      </Text>
      <Text variant={isLarge ? 'figure' : 'title'} tone={value === null ? 'muted' : 'ink'} style={styles.value}>
        {value ?? MISSING}
      </Text>
    </View>
  );
}

/**
 * What is in the cup. Of the timer's sheet, only this is drawn again for each reading.
 * @param {{ scale: import('@/redux/scale/session').ScaleSession, doseG: number | null }} props
 */
export function ScaleFigures({ scale, doseG }) {
  const styles = useStyles();
  const cupG = useScaleState(scale, (state) => state.cupG);
  const flow = useScaleState(scale, (state) => state.flowGPerS);
  const weighed = useAppSelector(({ editor }) => (cupG === null ? editor?.draft.weighed : undefined));
  const yieldG = cupG ?? weightsOf(weighed).at(-1)?.[1] ?? null;
  const ratio = ratioOf({ doseG, yieldG: yieldG && Math.max(0, yieldG) });
  return (
    <View style={styles.figures}>
      <Figure isLarge label={t`Weight`} unit="g" value={yieldG === null ? null : formatNumber(yieldG, 1)} />
      <Figure label={t`Flow`} unit="g/s" value={flow === null ? null : formatNumber(flow, 1)} />
      <Figure label={FIELD.ratio.label()} value={ratio === null ? null : `1:${formatNumber(ratio, 2)}`} />
    </View>
  );
}

const useStyles = makeStyles((colors, { forText, type }) => ({
  // The gaps show the rule colour behind the cells.
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, backgroundColor: colors.rule },
  figure: {
    flexGrow: 1,
    flexBasis: forText(90),
    alignItems: 'center',
    paddingTop: 8,
    paddingBottom: 2,
    backgroundColor: colors.paper,
  },
  value: { lineHeight: type.figure.lineHeight },
}));
