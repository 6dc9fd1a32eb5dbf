import { t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { useAppDispatch } from '@/hooks/useStore';
import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { formatDay } from '@/redux/model/display/dateText';
import { joinFacts } from '@/redux/model/values/text';

/** @import { Bean } from '@/redux/model/records/records' */

/**
 * One tap to another of the open bags that were used lately.
 * @param {{ bags: Bean[], activeId: string }} props
 */
export function RecentBags({ bags, activeId }) {
  const dispatch = useAppDispatch();
  if (bags.every(({ id }) => id === activeId)) return null;
  return (
    <ChipRow label={t`Bags used lately`}>
      {bags.map((bag) => {
        const hasNamesake = bags.some(({ id, name }) => id !== bag.id && name === bag.name);
        const label = joinFacts(
          truncate(bag.name, { length: 24, omission: '…' }),
          hasNamesake && bag.roastDate && formatDay(bag.roastDate),
        );
        return (
          <Chip
            key={bag.id}
            label={label}
            name={t`Switch to ${label}`}
            isChosen={bag.id === activeId}
            onPress={() => dispatch(preferencesChanged({ lastBeanId: bag.id }))}
          />
        );
      })}
    </ChipRow>
  );
}
