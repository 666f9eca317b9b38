import { atTime, clockTimeOf, type Day, dayOf, type Instant, isDay, parseInstant } from '@compliance/domain/time/dates';
import { formatWeekday } from '@compliance/domain/time/format';
import { type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { browserProps, inBrowser } from '../access';
import { useFocusHandle } from '../focus';
import { useHost } from '../host';
import { Text } from '../Text';
import { type ControlProps, Labelled, useLabelling } from './Labelled';
import { SubmitContext } from './submit';

/** In a browser the date is also written out, to confirm how the typed text was read. */
function Pickers({
  ref,
  day,
  children,
}: Pick<ControlProps<never>, 'ref'> & { day: Day | null | undefined; children: ReactNode }) {
  const row = useFocusHandle(ref);
  const submit = useContext(SubmitContext);
  function submitOnEnter(event: KeyboardEvent) {
    const isTextInput = event.target instanceof HTMLInputElement && event.target.type === 'text';
    if (event.key !== 'Enter' || !isTextInput || !submit) return;
    // If the form closes its sheet, the same key press would activate the button that regains the focus.
    event.preventDefault();
    submit();
  }
  return (
    <View
      ref={row}
      collapsable={false}
      {...browserProps({ tabIndex: -1, onKeyDown: submitOnEnter })}
      style={styles.row}
    >
      {children}
      {inBrowser && day && isDay(day) ? <Text colour="quiet">{formatWeekday(day)}</Text> : null}
    </View>
  );
}

export function DateControl({ value, onChange, disabled, ref, ...labelling }: ControlProps<Day, Day | null>) {
  const { DatePicker } = useHost();
  const { name, frame } = useLabelling(labelling);
  return (
    <Labelled {...frame}>
      <Pickers ref={ref} day={value}>
        <View style={styles.date}>
          <DatePicker
            mode="date"
            label={name}
            value={value || null}
            onChange={onChange}
            describedBy={frame.describedBy}
            invalid={Boolean(frame.error)}
            disabled={disabled}
          />
        </View>
      </Pickers>
    </Labelled>
  );
}

interface Parts {
  day: Day | null;
  time: string | null;
}

/** Half an answer is passed on as it is, so that the form's rules refuse it rather than take it for none. */
const join = ({ day, time }: Parts, timeZone: string) =>
  day && time && isDay(day) ? atTime(day, time, timeZone) : (day ?? time);

function split(value: string | null, timeZone: string): Parts {
  const at = value && parseInstant(value);
  if (at) return { day: dayOf(at, timeZone), time: clockTimeOf(at, timeZone) };
  return value?.includes(':') ? { day: null, time: value } : { day: value || null, time: null };
}

/** An instant, entered as the organisation's clocks show it, wherever the device is. */
export function DateTimeControl({
  value = null,
  onChange,
  disabled,
  ref,
  ...labelling
}: ControlProps<Instant, Instant | null>) {
  const { DatePicker, timeZone } = useHost();
  const zone = `${timeZone.replace(/.*\//, '').replaceAll('_', ' ')} time.`;
  const { name, frame } = useLabelling({ ...labelling, hint: [labelling.hint, zone].filter(Boolean).join(' ') });
  // What was typed is kept as typed: on the way to 12:30 it may pass through an hour that daylight saving skips.
  const [typed, setTyped] = useState<Parts>({ day: null, time: null });
  const parts = join(typed, timeZone) === value ? typed : split(value, timeZone);
  const change = (changed: Partial<Parts>) => {
    setTyped({ ...parts, ...changed });
    onChange(join({ ...parts, ...changed }, timeZone));
  };
  const shared = { describedBy: frame.describedBy, invalid: Boolean(frame.error), disabled };
  return (
    <Labelled {...frame}>
      <Pickers ref={ref} day={parts.day}>
        <View style={styles.date}>
          <DatePicker
            mode="date"
            label={`${name}: date`}
            value={parts.day}
            onChange={(day) => change({ day })}
            {...shared}
          />
        </View>
        <View style={styles.time}>
          <DatePicker
            mode="time"
            label={`${name}: time`}
            value={parts.time}
            onChange={(time) => change({ time })}
            {...shared}
          />
        </View>
      </Pickers>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  date: { minWidth: 176, maxWidth: '100%' },
  time: { minWidth: 144, maxWidth: '100%' },
});
