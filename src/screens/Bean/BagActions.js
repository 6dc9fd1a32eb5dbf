import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { openFreezing } from '@/hooks/routes';
import { WeighDialog } from './WeighDialog';

/**
 * What can be done with the coffee in an open bag.
 * @param {{ bean: import('@/redux/model/records/records').Bean, stock?: import('@/redux/model/records/stock').Stock | null }} props
 */
export function BagActions({ bean, stock }) {
  const [isWeighing, setWeighing] = useState(false);
  return (
    <>
      <Columns least={115} gap={8}>
        <Button grows icon="snowflake" label={t`Freeze`} onPress={() => openFreezing(bean)} />
        <Button grows icon="scale" label={t`Weigh the bag`} onPress={() => setWeighing(true)} />
      </Columns>
      {isWeighing && (
        <WeighDialog bean={bean} hasPortions={Boolean(stock?.portions.length)} onClose={() => setWeighing(false)} />
      )}
    </>
  );
}
