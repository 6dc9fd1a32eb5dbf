import { t } from '@lingui/core/macro';
import sortBy from 'lodash/sortBy';

import { Picker } from '@/components/fields/Picker';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { SwitchRow } from '@/components/ui/Rows';
import { bagsOfCoffee, valueKey, valuesInUse } from '@/redux/model/records/coffees';
import { FIELD } from '@/redux/model/records/fields';
import { BEAN_FILTERS } from '@/redux/model/records/historyFilter';

/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */
/** @import { Bean } from '@/redux/model/records/records' */

/**
 * The filter's choices about beans. Each offers the values that the library has, and is left out while it has none.
 * @param {{ filter: HistoryFilter, beans: Bean[], onChange: (changes: Partial<HistoryFilter>) => void }} props
 */
export function BeanFilters({ filter, beans, onChange }) {
  /** @param {(typeof BEAN_FILTERS)[number]} key */
  const optionsOf = (key) =>
    key === 'roastLevel'
      ? Object.entries(FIELD.roastLevel.choices ?? {}).map(([value, label]) => ({ value, label: label() }))
      : sortBy(valuesInUse(beans, key), valueKey).map((value) => ({ value, label: value }));
  const keys = BEAN_FILTERS.filter((key) => filter[key] || beans.some((bean) => bean[key]));
  const hasOtherBags = filter.beanId !== null && bagsOfCoffee(filter.beanId, beans).length > 1;
  return (
    <>
      {hasOtherBags && (
        <Card>
          <SwitchRow
            title={t`All bags of this coffee`}
            value={filter.allBags}
            onChange={(allBags) => onChange({ allBags })}
          />
        </Card>
      )}
      {keys.length > 0 && (
        <Columns least={keys.some((key) => filter[key]) ? 250 : 130} gap={10}>
          {keys.map((key) => {
            const value = filter[key];
            return (
              <Picker
                key={key}
                label={FIELD[key].label()}
                placeholder={t`Any`}
                listOptions={() => optionsOf(key)}
                chosen={value ? { value, label: FIELD[key].choices?.[value]() ?? value } : undefined}
                onChange={(chosen) => onChange({ [key]: chosen, noRoaster: false, noOrigin: false })}
                onClear={() => onChange({ [key]: null })}
              />
            );
          })}
        </Columns>
      )}
    </>
  );
}
