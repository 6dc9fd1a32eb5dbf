import { t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useDisplay } from '@/hooks/useDisplay';
import { useScaleState } from '@/hooks/useScale';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatValue } from '@/redux/model/display/format';
import { describeProblem } from '@/redux/model/problems/problems';
import { FIELD } from '@/redux/model/records/fields';
import { takeWeight, weightsOf } from '@/redux/shots/editor/weighed';

/**
 * Why the scale has not filled in the shot, and what it has kept.
 * @param {{ scale: import('@/redux/scale/session').ScaleSession | null }} props
 */
export function ScaleNotices({ scale }) {
  const dispatch = useAppDispatch();
  const display = useDisplay();
  const isInOunces = useScaleState(scale, ({ problem }) => problem?.code === 'scaleInOunces');
  const wasLost = useAppSelector(({ editor }) => editor?.draft.weighed?.wasLost);
  const withoutYield = useAppSelector(({ editor, timer }) =>
    timer.status !== 'running' && editor?.draft.changes.yieldG === undefined ? editor?.draft.weighed : undefined,
  );
  const last = withoutYield?.hasCoffee ? weightsOf(withoutYield).at(-1) : undefined;
  const [time, weight] = [FIELD.timeS, FIELD.yieldG].map((field, at) =>
    formatValue(field, last?.[at] ?? null, display, 1),
  );
  const isLost = wasLost && !isInOunces;
  const kept = last ? t`The curve is recorded up to ${time}, at ${weight}.` : t`What was recorded is kept.`;
  const use = last && (
    <Button kind="plain" label={t`Use as yield`} onPress={() => dispatch(takeWeight('yieldG', last[1]))} />
  );
  return (
    <>
      {isInOunces && <Notice isError text={describeProblem({ code: 'scaleInOunces' })} />}
      {(isLost || last) && (
        <Notice text={isLost ? t`The link to the scale was lost during this shot. ${kept}` : kept} action={use} />
      )}
    </>
  );
}
