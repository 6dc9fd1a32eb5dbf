import { DateField } from '../../components/DateField';
import { ItemPicker } from '../../components/ItemPicker';
import { Picker } from '../../components/Picker';
import { addItemAction } from '../../components/routes';
import { NumberField, TextField } from '../../components/TextField';
import { RATING_VALUES } from '../../redux/model/fields';
import { kindReferredTo } from '../../redux/model/salvage';
import { capitalize } from '../../redux/model/text';

/** @import { Field } from '../../redux/model/fields' */

/**
 * Ids, stamps, offsets and flags are mended without asking.
 * @param {Field} field
 */
export const isCorrectable = (field) =>
  field.key === 'pulledAt' ||
  Boolean(kindReferredTo(field)) ||
  !['id', 'instant', 'offset', 'flag'].includes(field.kind);

/** @param {{ field: Field, library: import('../../redux/model/records').Library, value: any, error?: string, onChange: (value: any) => void }} props */
export function CorrectionField({ field, library, ...input }) {
  const { kind, label, unit, required, choices } = field;
  const onClear = required ? undefined : () => input.onChange(null);
  const referred = kindReferredTo(field);

  if (referred)
    return (
      <ItemPicker
        offersArchived
        kind={referred}
        items={library[referred]}
        add={addItemAction(referred)}
        onClear={onClear}
        {...input}
      />
    );
  if (field.range) return <NumberField label={label} unit={unit} {...input} />;
  if (kind === 'day' || kind === 'instant') {
    return <DateField label={label} withTime={kind === 'instant'} optional={!required} {...input} />;
  }
  if (kind !== 'choice' && kind !== 'rating') return <TextField label={label} multiline={kind === 'note'} {...input} />;

  const options = (choices ?? RATING_VALUES.map(String)).map((value) => ({ value, label: capitalize(value) }));
  return (
    <Picker
      label={label}
      listOptions={() => options}
      chosen={options.find(({ value }) => value === String(input.value))}
      onChange={(value) => input.onChange(choices ? value : Number(value))}
      onClear={onClear}
    />
  );
}
