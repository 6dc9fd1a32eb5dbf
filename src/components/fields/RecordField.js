import { Segments } from '@/components/ui/Segments';
import { DATE_FIELDS, RATING_VALUES } from '@/redux/model/records/fields';
import { DateField } from './DateField';
import { FieldFrame } from './FieldFrame';
import { NumberField, TextField } from './TextField';

/** @import { Field } from '@/redux/model/records/fields' */

/**
 * Ids, stamps, offsets, flags, curves and files have no control of their own.
 * @param {Field} field
 */
export const hasControl = (field) =>
  DATE_FIELDS.includes(field) ||
  Boolean(field.refersTo) ||
  !['id', 'ids', 'instant', 'offset', 'flag', 'samples', 'sha256'].includes(field.kind);

/**
 * The control for a field of any record. A bean or a piece of equipment takes an ItemPicker instead.
 * @param {{ field: Field, value: any, error?: string, autoFocus?: boolean, onFocus?: () => void, onChange: (value: any) => void }} props
 */
export function RecordField({ field, autoFocus, onFocus, ...input }) {
  const { kind, unit, required, choices } = field;
  const label = field.label();
  if (field.range) return <NumberField label={label} unit={unit} {...input} />;
  if (kind === 'note') return <TextField multiline label={label} {...input} />;
  if (kind === 'text')
    return <TextField label={label} autoFocus={autoFocus} onFocus={onFocus} autoCapitalize="words" {...input} />;
  if (kind === 'day' || kind === 'instant')
    return <DateField label={label} withTime={kind === 'instant'} optional={!required} {...input} />;

  /** @type {{ value: string | number, label: string }[]} */
  const options = choices
    ? Object.entries(choices).map(([value, labelOf]) => ({ value, label: labelOf() }))
    : RATING_VALUES.map((value) => ({ value, label: String(value), name: `${label} ${value}` }));
  return (
    <FieldFrame label={label} error={input.error}>
      <Segments
        label={label}
        options={options}
        value={input.value}
        onChange={(value) => input.onChange(value === input.value ? null : value)}
      />
    </FieldFrame>
  );
}
