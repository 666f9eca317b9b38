import { wordPeriod } from '@compliance/domain/exports/export';
import { isDay } from '@compliance/domain/time/dates';
import {
  type DateRange,
  dateRangeInput,
  getPresetRanges,
  type PresetName,
  parseDateRange,
  presetLabels,
} from '@compliance/domain/trends/date-range';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { useRoute, useRouter } from '../navigation';
import { useMoment } from '../records/moment';
import { Button, DateField, Form, ListItem, optionsOf, RuledList, Sheet, useInputForm } from '../ui';

/** The range in the route's `from` and `to` parameters, or `defaultPreset` if either is missing or invalid. */
export function useDateRange(defaultPreset: PresetName): DateRange {
  const { from = '', to = '' } = useRoute().query;
  const { today } = useMoment();
  return isDay(from) && isDay(to) ? { from, to } : getPresetRanges(today)[defaultPreset];
}

/** Writes the chosen range to the route's `from` and `to` parameters. */
export function PeriodPicker({ range }: { range: DateRange }) {
  const router = useRouter();
  const { today } = useMoment();
  const [isOpen, setIsOpen] = useState(false);
  const presetRanges = getPresetRanges(today);

  function selectRange(values: DateRange) {
    const { from, to } = parseDateRange(values, today);
    setIsOpen(false);
    router.setQuery({ from, to });
  }

  return (
    <>
      <Button label={wordPeriod(range)} about="Change period" icon={CalendarRange} onPress={() => setIsOpen(true)} />
      <Sheet title="Period" open={isOpen} onClose={() => setIsOpen(false)}>
        <RuledList label="Usual periods">
          {optionsOf(presetLabels).map(({ value, label }) => (
            <ListItem
              key={value}
              title={label}
              detail={wordPeriod(presetRanges[value])}
              onPress={() => selectRange(presetRanges[value])}
            />
          ))}
        </RuledList>
        <CustomRangeForm range={range} onSubmit={selectRange} />
      </Sheet>
    </>
  );
}

function CustomRangeForm({ range, onSubmit }: { range: DateRange; onSubmit(range: DateRange): void }) {
  const form = useInputForm(dateRangeInput, range);
  return (
    <Form form={form} submitLabel="Use these dates" onSubmit={onSubmit} worksOffline>
      <DateField name="from" label="From" />
      <DateField name="to" label="To" />
    </Form>
  );
}
