import { memo } from 'react';

import { ItemPicker } from '@/components/fields/ItemPicker';
import { addItemAction } from '@/hooks/routes';
import { REFERENCE_KEYS } from '@/redux/model/records/records';

/** @import { Library } from '@/redux/model/records/records' */
/** @import { Form } from './useShotForm' */

/** The grinder stands beside its setting. */
const KINDS = /** @type {const} */ (['machines', 'baskets']);

/** @typedef {Record<'machineId' | 'basketId', string | null> & { library: Library, onChoose: Form['choose'] }} Props */

export const EquipmentFields = memo(function EquipmentFields(/** @type {Props} */ { library, onChoose, ...ids }) {
  return KINDS.map((kind) => (
    <ItemPicker
      key={kind}
      kind={kind}
      items={library[kind]}
      value={ids[REFERENCE_KEYS[kind]]}
      add={addItemAction(kind)}
      onChange={(id) => onChoose(kind, id)}
      onClear={() => onChoose(kind, null)}
    />
  ));
});
