import { useTextSize } from '@/components/theme/textSize';
import { TOUCH, useColors } from '@/components/theme/theme';

/** @type {typeof import('./DateInput').DateInput} */
export function DateInput({ label, value, withTime, onChange }) {
  const colors = useColors();
  const { type } = useTextSize();
  return (
    <input
      type={withTime ? 'datetime-local' : 'date'}
      aria-label={label}
      value={value}
      // Without a maximum, a browser takes a year of six digits.
      max={withTime ? '8999-12-31T23:59' : '8999-12-31'}
      onChange={(event) => onChange(event.target.value)}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH,
        padding: '0 12px',
        border: 0,
        background: 'none',
        color: value ? colors.ink : colors.muted,
        fontFamily: 'inherit',
        fontSize: Math.min(type.body.fontSize ?? 0, 22),
      }}
    />
  );
}
