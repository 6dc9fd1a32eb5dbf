import { t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppDispatch } from '@/hooks/useStore';
import { preferencesChanged } from '@/redux/app/preferencesSlice';

/** @import { Bean } from '@/redux/model/records/records' */

/**
 * Buttons that switch to another of the open bags that were used lately.
 * @param {{ bags: Bean[], active: Bean }} props
 */
export function RecentBags({ bags, active }) {
  const dispatch = useAppDispatch();
  const named = useDisplay().bags;
  if (bags.every(({ id }) => id === active.id)) return null;
  return (
    <ChipRow label={t`Bags used lately`} style={{ marginBottom: 6 }}>
      {bags.map((bag) => {
        // The end of a long name may be what tells two bags apart.
        const hasNamesake = [...bags, active].some(({ id, name }) => id !== bag.id && name === bag.name);
        const whole = (hasNamesake && named?.get(bag.id)?.name()) || bag.name;
        const label = whole.replace(bag.name, () => truncate(bag.name, { length: 24, omission: '…' }));
        return (
          <Chip
            key={bag.id}
            label={label}
            name={t`Switch to ${label}`}
            isChosen={bag.id === active.id}
            onPress={() => dispatch(preferencesChanged({ lastBeanId: bag.id }))}
          />
        );
      })}
    </ChipRow>
  );
}
