import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CurvePlot } from '@/components/shots/charts/lazyCharts';
import { Footnote } from '@/components/ui/Footnote';
import { Segments } from '@/components/ui/Segments';
import { useCurves } from '@/hooks/useCurves';
import { useAppSelector } from '@/hooks/useStore';
import { samplesOf } from '@/redux/model/values/samples';
import { weightsOf } from '@/redux/shots/editor/weighed';

const HEIGHT = 140;

/** The axes have room for a usual shot, and grow in whole steps, so that they hold still while it runs. */
const [LEAST, STEP] = [40, 10];

/** @param {number} value */
const roomFor = (value) => Math.max(LEAST, Math.ceil(value / STEP) * STEP);

/**
 * This shot's weight so far, over that of the last shot or the best.
 * @param {{ references: { name: string, shot: { id: string } }[] }} props
 */
export function GrowingCurve({ references }) {
  const samples = weightsOf(useAppSelector(({ editor }) => editor?.draft.weighed));
  const curves = useCurves(references.map(({ shot }) => shot.id));
  const choices = references.flatMap(({ name }, at) => {
    const curve = curves[at];
    return curve?.weightG ? { name, weights: samplesOf(curve, 'weightG') } : [];
  });
  const [chosenName, setChosenName] = useState('');
  const chosen = choices.find(({ name }) => name === chosenName) ?? choices.at(0);
  const [seconds, grams] = samples.at(-1) ?? [0, 0];
  return (
    <View style={styles.curve}>
      <View style={{ minHeight: HEIGHT }}>
        <CurvePlot
          samples={samples}
          reference={chosen?.weights}
          height={HEIGHT}
          leastS={roomFor(seconds)}
          leastValue={roomFor(grams)}
        />
      </View>
      {chosen && choices.length > 1 ? (
        <Segments
          label={t`Compare with`}
          options={choices.map(({ name }) => ({ value: name, label: name }))}
          value={chosen.name}
          onChange={setChosenName}
        />
      ) : (
        <Footnote text={chosen && t`Dashed line: ${{ name: chosen.name }}`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ curve: { gap: 4, paddingHorizontal: 14, paddingVertical: 8 } });
