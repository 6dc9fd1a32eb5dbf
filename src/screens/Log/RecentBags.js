import { t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppDispatch } from '@/hooks/useStore';
import { preferencesChanged } from '@/redux/app/preferencesSlice';

/** @import { Bean } from '@/redux/model/records/records' */

/**
 * One tap to another of the open bags that were used lately.
 * @param {{ bags: Bean[], activeId: string }} props
 */
export function RecentBags({ bags, activeId }) {
  const dispatch = useAppDispatch();
  const named = useDisplay().bags;
  if (bags.every(({ id }) => id === activeId)) return null;
  return (
    <ChipRow label={t`Bags used lately`}>
      {bags.map((bag) => {
        // The end of a long name may be what tells two bags apart.
        const whole =
          (bags.some(({ id, name }) => id !== bag.id && name === bag.name) && named?.get(bag.id)?.name()) || bag.name;
        const label = whole.replace(bag.name, () => truncate(bag.name, { length: 24, omission: '…' }));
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
