import { t } from '@lingui/core/macro';

import { CurvePanel } from '@/components/shots/charts/lazyCharts';
import { useCurves } from '@/hooks/useCurves';
import { useDisplay } from '@/hooks/useDisplay';

/**
 * The shot's curve, if it has one, over that of the previous shot or the best.
 * @param {{ id: string, previousId?: string, bestId?: string }} props
 */
export function ShotCurve({ id, previousId, bestId }) {
  const display = useDisplay();
  const [curve, previous, best] = useCurves([id, previousId, bestId === id || bestId === previousId ? null : bestId]);
  const references = [
    ...(previous ? [{ name: t`Previous`, curve: previous }] : []),
    ...(best ? [{ name: t`Best`, curve: best }] : []),
  ];
  return curve && <CurvePanel curve={curve} references={references} display={display} />;
}
