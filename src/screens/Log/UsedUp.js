import { t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useFinishBag } from '@/hooks/useFinishBag';
import { gramsLeftOf } from '@/redux/model/records/stock';

/** @import { BagLog } from './BagShots' */

/**
 * Offers to finish a bag once less is left than its last dose.
 * @param {{ log: BagLog }} props
 */
export function UsedUp({ log: { bean, gramsLogged, stock, last } }) {
  const finish = useFinishBag();
  const left = gramsLeftOf(bean, { gramsLogged, stock }) ?? Infinity;
  const hasPortions = stock?.portions.some(({ state }) => state !== 'usedUp');
  if (!last || hasPortions || (left > 0 && left >= (last.doseG ?? 0))) return null;
  return (
    <Notice
      text={
        left > 0 || stock
          ? t`This bag has less left than your last dose.`
          : t`Your doses add up to this bag’s full weight.`
      }
      action={<Button kind="plain" label={t`Finish bag`} onPress={() => finish(bean)} />}
    />
  );
}
