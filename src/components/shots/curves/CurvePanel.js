import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { ComparisonRows } from '@/components/shots/ComparisonPanel';
import { Card, Section } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Segments } from '@/components/ui/Segments';
import { compareCurves, listCurveFacts, withFlow } from '@/redux/model/display/curveFacts';
import { FIELD } from '@/redux/model/records/fields';
import { CurveChart } from './CurveChart';

/** @import { Series } from '@/redux/model/values/samples' */

/**
 * A shot's curve over another's, and the facts that can be read from them.
 * @param {object} props
 * @param {Series | null} props.curve
 * @param {{ name: string, curve: Series }[]} props.references The user chooses, if there are several.
 * @param {import('@/redux/model/display/format').Display} props.display
 */
export default function CurvePanel({ curve, references, display }) {
  const [chosenName, setChosenName] = useState('');
  const reference = references.find(({ name }) => name === chosenName) ?? references.at(0);
  const curves = [curve ?? { stepS: 1 }, ...(reference ? [reference.curve] : [])].map(withFlow);
  const facts = listCurveFacts(curves[0], display);
  const rows = reference ? compareCurves(curves[1], curves[0], display) : [];
  return (
    <Section title={FIELD.samples.label()}>
      {reference && references.length > 1 && (
        <Segments
          label={t`Compare with`}
          options={references.map(({ name }) => ({ value: name, label: name }))}
          value={reference.name}
          onChange={setChosenName}
        />
      )}
      <Card>
        <CurveChart curves={curves} names={[t`This`, reference?.name ?? '']} display={display} />
        {reference && rows.length > 0 && <ComparisonRows rows={rows} referenceName={reference.name} />}
        {!reference && facts.length > 0 && <Facts facts={facts} least={120} />}
      </Card>
    </Section>
  );
}
