import { t } from '@lingui/core/macro';

import { ScaleStatus } from '@/components/shots/ScaleStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { useScaleState } from '@/hooks/useScale';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { describeProblem } from '@/redux/model/problems/problems';
import { holdsTime } from '@/redux/model/values/timer';
import { takeWeight } from '@/redux/shots/editor/weighed';

/** @import { ScaleSession } from '@/redux/scale/session' */

/** "Not connected" says enough about a scale that is only off, and ounces have a notice of their own. */
const UNSAID = ['scaleUnreachable', 'scaleNotChosen', 'scaleInOunces'];

const LEAST_DOSE_G = 0.1;

/** @param {{ scale: ScaleSession, canWeigh: boolean }} props */
function Weigh({ scale, canWeigh }) {
  const dispatch = useAppDispatch();
  const weigh = () => dispatch(takeWeight('doseG', scale.feed.get().grams ?? 0));
  return <Button label={t`Weigh`} disabled={!canWeigh} onPress={weigh} />;
}

/**
 * The scale's weight, which "Weigh" takes as the dose.
 * @param {{ name: string, scale: ScaleSession | null }} props The row has its place before the scales' code has loaded.
 */
export function ScaleRow({ name, scale }) {
  const status = useScaleState(scale, (state) => state.status) ?? 'connecting';
  const problem = useScaleState(scale, (state) => state.problem);
  const grams = useScaleState(scale, (state) => (state.grams === null ? null : (state.cupG ?? state.grams)));
  const hasTime = useAppSelector(({ timer }) => holdsTime(timer));
  const action =
    status === 'connected'
      ? scale && !hasTime && <Weigh scale={scale} canWeigh={(grams ?? 0) >= LEAST_DOSE_G} />
      : scale && problem && <Button label={t`Connect`} onPress={scale.search} />;
  return (
    <>
      <Card>
        <ScaleStatus name={name} status={status} problem={problem} grams={grams} action={action} />
      </Card>
      <Footnote text={problem && !UNSAID.includes(problem.code) && describeProblem(problem)} />
    </>
  );
}
