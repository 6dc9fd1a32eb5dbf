import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';

import { ItemPicker } from '@/components/fields/ItemPicker';
import { layout } from '@/components/theme/layout';
import { Section } from '@/components/ui/Card';
import { addItemAction } from '@/hooks/routes';
import { EQUIPMENT_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';

/**
 * @typedef {Record<'machineId' | 'grinderId' | 'basketId', string | null> & {
 *   library: import('@/redux/model/records/records').Library,
 *   onChange: (change: Record<string, string | null>) => void,
 * }} Props
 */

export const EquipmentFields = memo(function EquipmentFields(/** @type {Props} */ { library, onChange, ...ids }) {
  return (
    <Section title={t`Equipment`}>
      <View style={layout.stack}>
        {EQUIPMENT_KINDS.map((kind) => {
          const key = REFERENCE_KEYS[kind];
          return (
            <ItemPicker
              key={kind}
              kind={kind}
              items={library[kind]}
              value={ids[key]}
              add={addItemAction(kind)}
              onChange={(id) => onChange({ [key]: id })}
              onClear={() => onChange({ [key]: null })}
            />
          );
        })}
      </View>
    </Section>
  );
});
