import type { DatePickerProps } from '../../src/device';

export function DatePicker({ mode, value, onChange, label, id, describedBy, invalid, disabled }: DatePickerProps) {
  return (
    <input
      className="date-picker"
      type={mode}
      id={id}
      value={value ?? ''}
      // Without a limit, browsers take a year of six digits.
      max={mode === 'date' ? '2999-12-31' : undefined}
      onChange={(event) => onChange(event.target.value || null)}
      aria-label={label}
      aria-describedby={describedBy}
      aria-invalid={invalid}
      disabled={disabled}
    />
  );
}
