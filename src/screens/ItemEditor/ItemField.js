import { DateField } from '../../components/DateField';
import { FieldFrame } from '../../components/FieldFrame';
import { Segments } from '../../components/Segments';
import { NumberField, TextField } from '../../components/TextField';
import { capitalize } from '../../redux/model/text';

/**
 * The control for a field of a bean or a piece of equipment. Ids, stamps and flags have none.
 * @param {{ field: import('../../redux/model/fields').Field, value: any, error?: string, autoFocus?: boolean, onChange: (value: any) => void }} props
 */
export function ItemField({ field: { kind, label, unit, choices = [] }, autoFocus, ...input }) {
  switch (kind) {
    case 'text':
      return <TextField label={label} autoFocus={autoFocus} autoCapitalize="words" {...input} />;
    case 'note':
      return <TextField multiline label={label} {...input} />;
    case 'number':
      return <NumberField label={label} unit={unit} {...input} />;
    case 'day':
      return <DateField optional label={label} {...input} />;
    case 'choice':
      return (
        <FieldFrame label={label}>
          <Segments
            label={label}
            options={choices.map((value) => ({ value, label: capitalize(value) }))}
            value={input.value}
            onChange={(value) => input.onChange(value === input.value ? null : value)}
          />
        </FieldFrame>
      );
    default:
      return null;
  }
}
