import { t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { openFreezing } from '@/hooks/routes';

/**
 * What can be done with the coffee in an open bag.
 * @param {{ bean: import('@/redux/model/records/records').Bean, onWeigh: () => void }} props
 */
export const BagActions = ({ bean, onWeigh }) => (
  <Columns least={115} gap={8}>
    <Button grows icon="snowflake" label={t`Freeze`} onPress={() => openFreezing(bean)} />
    <Button grows icon="scale" label={t`Weigh the bag`} onPress={onWeigh} />
  </Columns>
);
