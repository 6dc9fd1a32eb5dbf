import { useState } from 'react';

import { NumberField } from '@/components/fields/TextField';
import { useShownFields } from '@/components/fields/useShownFields';
import { Columns } from '@/components/ui/Columns';
import { FIELD, HIDEABLE, keysOf } from '@/redux/model/records/fields';
import { scaleOf } from '@/redux/model/values/units';

/** @import { Preferences } from '@/redux/model/records/preferences' */
/** @import { TempUnit } from '@/redux/model/values/units' */
/** @import { InputRef } from './useGrindTools' */
/** @import { Form } from './useShotForm' */

const FIELDS = HIDEABLE.filter(({ range }) => range);

/**
 * The numbers that seldom change, as far as Settings shows them.
 * @param {{ form: Form, tempUnit: TempUnit, editorFields: Preferences['editorFields'] }} props
 */
export function MoreFields({ form, tempUnit, editorFields }) {
  const keys = keysOf(useShownFields(FIELDS, editorFields, form.values));
  const [inputs] = useState(() =>
    Object.fromEntries(FIELDS.map(({ key }) => [key, /** @type {InputRef} */ ({ current: null })])),
  );
  if (keys.length === 0) return null;
  return (
    <Columns gap={8}>
      {keys.map((key, index) => (
        <NumberField
          key={key}
          ref={inputs[key]}
          next={inputs[keys[index + 1]]}
          label={FIELD[key].label()}
          unit={scaleOf(FIELD[key], tempUnit).unit}
          {...form.field(key)}
        />
      ))}
    </Columns>
  );
}
