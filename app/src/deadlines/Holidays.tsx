import { type Holiday, type HolidayInput, type HolidayYear, holidayInput } from '@compliance/domain/deadlines/holidays';
import { organisations } from '@compliance/domain/organisation/organisation';
import { type State, states } from '@compliance/domain/organisation/places';
import { formatWeekday } from '@compliance/domain/time/format';
import Plus from 'lucide-react-native/icons/plus';
import { useRoute, useRouter } from '../navigation';
import { DraftForm, useCan, useMoment } from '../records';
import { useGet, useSend, useSignedIn } from '../sync';
import {
  Badge,
  Button,
  ConfirmButton,
  DateField,
  ListItem,
  Loaded,
  optionsOf,
  RuledList,
  Screen,
  SelectControl,
  SelectField,
  SheetButton,
  Tabs,
  Text,
  TextField,
  useAnnouncer,
} from '../ui';

const stateOptions = optionsOf(states);
const recounted = 'Open deadlines have been counted again.';

export function Holidays() {
  const [router, { query }, { organisation }, can] = [useRouter(), useRoute(), useSignedIn(), useCan(organisations)];
  const thisYear = useMoment().today.slice(0, 4);
  const years = [-1, 0, 1].map((away) => String(Number(thisYear) + away));
  const state = stateOptions.find(({ value }) => value === query.state)?.value ?? organisation.state;
  const year = years.find((one) => one === query.year) ?? thisYear;
  return (
    <Screen
      title="Public holidays"
      back="/settings"
      width="form"
      actions={can('update') && <AddHoliday state={state} />}
    >
      <Text>
        Deadlines in business days skip weekends and these days. Part-day, bank and regional holidays count as business
        days, unless an admin adds them.
      </Text>
      <SelectControl
        label="State or territory"
        options={stateOptions}
        value={state}
        onChange={(next) => router.setQuery({ state: next })}
      />
      <Tabs
        label="Year"
        options={years.map((value) => ({ value, label: value }))}
        value={year}
        onChange={(next) => router.setQuery({ year: next })}
      />
      <Loaded query={useGet<HolidayYear>('/holidays', { state, year })}>
        {(shown) => (
          <>
            <RuledList label="Weekday holidays">
              {shown.items.map((holiday) => (
                <ListItem
                  key={holiday.date}
                  title={holiday.name}
                  detail={formatWeekday(holiday.date)}
                  badges={
                    holiday.change &&
                    (holiday.change === 'added' ? (
                      <Badge label="Added" tone="info" />
                    ) : (
                      <Badge label="Struck out: counts as a business day" tone="warning" />
                    ))
                  }
                  action={can('update') && <HolidayAction state={shown.state} holiday={holiday} />}
                />
              ))}
            </RuledList>
            <Text size="small" colour="quiet">
              {shown.source}
            </Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function HolidayAction({ state, holiday: { date, name, change } }: { state: State; holiday: Holiday }) {
  const [send, { toast }] = [useSend(), useAnnouncer()];
  const button = { about: name, kind: 'plain', needsConnection: true } as const;
  const said = () => toast(recounted);
  if (change === 'struck') {
    return (
      <Button
        {...button}
        label="Bring back"
        onPress={() => send('POST', '/holidays', { state, date, name }).then(said)}
      />
    );
  }
  const verb = change === 'added' ? 'Remove' : 'Strike out';
  return (
    <ConfirmButton
      {...button}
      label={verb}
      title={`${verb} this holiday?`}
      confirmLabel={verb}
      onConfirm={() => send('DELETE', `/holidays/${state}/${date}`).then(said)}
    >
      {`${name}, ${formatWeekday(date)}, will count as a business day. Open deadlines that skip it come forward.`}
    </ConfirmButton>
  );
}

function AddHoliday({ state }: { state: State }) {
  const [router, send, { toast }] = [useRouter(), useSend(), useAnnouncer()];
  async function add(holiday: HolidayInput) {
    await send('POST', '/holidays', holiday);
    router.setQuery({ state: holiday.state, year: holiday.date.slice(0, 4) });
    toast(`Holiday added. ${recounted}`);
  }
  return (
    <SheetButton label="Add holiday" kind="primary" icon={Plus} needsConnection>
      {(close) => (
        <DraftForm
          draftKey="holidays/new"
          input={holidayInput}
          start={{ state, date: null, name: '' }}
          submitLabel="Save holiday"
          onSubmit={(holiday) => add(holiday).then(close)}
          onCancel={close}
        >
          <TextField name="name" label="Name" autoComplete="off" />
          <DateField name="date" label="Date" hint="Open deadlines that span this day move later." />
          <SelectField name="state" label="State or territory" options={stateOptions} />
        </DraftForm>
      )}
    </SheetButton>
  );
}
