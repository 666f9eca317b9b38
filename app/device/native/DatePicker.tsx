import { clockTimeOf, dayOf } from '@compliance/domain/time/dates';
import { formatDay, formatTime } from '@compliance/domain/time/format';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import type { DatePickerProps } from '../../src/device';
import { Button, Icon, makeStyles, Row, Sheet, sizes, Text, Touch } from '../../src/ui';
import { useHost } from '../../src/ui/host';

// The system's pickers work on instants. In UTC, no date or time shifts with the phone's zone or daylight saving.
const modes = {
  date: {
    icon: Calendar,
    at: dayOf,
    toDate: (day: string) => new Date(`${day}T12:00:00Z`),
    show: formatDay,
  },
  time: {
    icon: Clock,
    at: clockTimeOf,
    toDate: (time: string) => new Date(`2000-01-01T${time}:00Z`),
    show: (time: string) => formatTime(`2000-01-01T${time}:00Z`, 'UTC'),
  },
};

export function DatePicker({ mode, value, onChange, label, id, invalid, disabled }: DatePickerProps) {
  const styles = useStyles();
  const { timeZone } = useHost();
  const [turnedTo, setTurnedTo] = useState<Date | null>(null);
  const { icon, at, toDate, show } = modes[mode];
  const shown = value ? show(value) : `Choose a ${mode}`;

  function choose(date: Date | null) {
    setTurnedTo(null);
    onChange(date && at(date.toISOString(), 'UTC'));
  }

  function open() {
    Keyboard.dismiss();
    const start = toDate(value ?? at(new Date().toISOString(), timeZone));
    if (Platform.OS === 'ios') return setTurnedTo(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      timeZoneName: 'UTC',
      neutralButton: { label: 'Clear' },
      onNeutralButtonPress: () => choose(null),
      onValueChange: (_, date) => choose(date),
    });
  }

  return (
    <>
      <Touch
        id={id}
        label={label}
        aria-valuetext={shown}
        disabled={disabled}
        onPress={open}
        style={[styles.box, invalid && styles.invalid, disabled && styles.disabled]}
      >
        <Text colour={value && !disabled ? 'ink' : 'quiet'}>{shown}</Text>
        <Icon icon={icon} />
      </Touch>
      {turnedTo && (
        <Sheet title={label} open onClose={() => setTurnedTo(null)}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale="en-AU"
            timeZoneName="UTC"
            value={turnedTo}
            onValueChange={(_, date) => setTurnedTo(date)}
            style={styles.picker}
          />
          <Row>
            <Button label="Done" kind="primary" onPress={() => choose(turnedTo)} />
            <Button label="Clear" kind="plain" onPress={() => choose(null)} />
          </Row>
        </Sheet>
      )}
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: theme.edge,
    borderRadius: sizes.corner,
  },
  invalid: { borderWidth: 2, borderColor: theme.tones.danger.text },
  disabled: { backgroundColor: theme.panel },
  picker: { alignSelf: 'center' },
}));
