import { parseDay } from '@compliance/domain/imports/dates';
import { isDay } from '@compliance/domain/time/dates';
import Calendar from 'lucide-react-native/icons/calendar';
import { useRef, useState } from 'react';
import type { DatePickerProps } from '../../src/device';
import { Icon } from '../../src/ui/Icon';
import { isTouchDevice } from '../../src/ui/pointer';

// Without a limit, browsers take a year of six digits.
const maxDay = '2999-12-31';

const getInputProps = ({ label, id, describedBy, invalid, disabled }: DatePickerProps) => ({
  className: 'date-picker',
  id,
  'aria-label': label,
  'aria-describedby': describedBy,
  'aria-invalid': invalid,
  disabled,
});

export function DatePicker(props: DatePickerProps) {
  const { mode, value, onChange } = props;
  if (mode === 'date' && !isTouchDevice) return <DayFirstInput {...props} />;
  return (
    <input
      {...getInputProps(props)}
      type={mode}
      value={value ?? ''}
      max={mode === 'date' ? maxDay : undefined}
      onChange={(event) => onChange(event.target.value || null)}
    />
  );
}

/**
 * A text input that reads dates day first, with the browser's calendar behind a button. `<input type="date">` takes
 * its field order from the browser's language, so in US English it reads 1/10 as 10 January.
 */
function DayFirstInput(props: DatePickerProps) {
  const { value, onChange, disabled } = props;
  const calendarInput = useRef<HTMLInputElement>(null);
  // Null unless the input is being edited.
  const [typedText, setTypedText] = useState<string | null>(null);
  const day = value && isDay(value) ? value : undefined;

  function handleTextChange(text: string) {
    setTypedText(text);
    // Text that is not a date is passed on, so that validation rejects it instead of treating the field as empty.
    onChange(parseDay(text, {}).value ?? (text.trim() || null));
  }

  return (
    <div className="day-first-input">
      <input
        {...getInputProps(props)}
        type="text"
        placeholder="dd/mm/yyyy"
        autoComplete="off"
        maxLength={40}
        value={typedText ?? day?.split('-').reverse().join('/') ?? value ?? ''}
        onChange={(event) => handleTextChange(event.target.value)}
        onBlur={() => setTypedText(null)}
      />
      <input
        ref={calendarInput}
        type="date"
        tabIndex={-1}
        aria-hidden
        value={day ?? ''}
        max={maxDay}
        onChange={(event) => onChange(event.target.value || null)}
      />
      <button
        type="button"
        aria-label="Calendar"
        disabled={disabled}
        onClick={() => calendarInput.current?.showPicker()}
      >
        <Icon icon={Calendar} colour="quiet" />
      </button>
    </div>
  );
}
