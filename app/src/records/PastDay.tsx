import * as field from '@compliance/domain/records/fields';
import { input } from '@compliance/domain/records/input';
import { invalid } from '@compliance/domain/records/problem';
import { dayOf } from '@compliance/domain/time/dates';
import { formatDay } from '@compliance/domain/time/format';
import { seesRestricted } from '@compliance/domain/users/roles';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useRouter } from '../navigation';
import { useSignedIn } from '../sync';
import { Button, DateField, Form, Notice, SheetButton, useInputForm } from '../ui';
import { useAsAt } from './moment';

const dayInput = input({ asAt: field.date('Day') });

function PastDayForm({ onDone }: { onDone(): void }) {
  const router = useRouter();
  const { timeZone } = useSignedIn().organisation;
  const form = useInputForm(dayInput, { asAt: useAsAt() });
  function show({ asAt }: { asAt: string }) {
    if (asAt > dayOf(new Date().toISOString(), timeZone)) throw invalid('asAt', 'Day cannot be in the future.');
    onDone();
    router.setQuery({ asAt });
  }
  return (
    <Form form={form} submitLabel="Show that day" onSubmit={show}>
      <DateField name="asAt" label="Day" hint="Shows what had been recorded by the end of that day." />
    </Form>
  );
}

/** Lets managers and auditors turn this screen back to a past day. */
export function PastDayButton() {
  if (!seesRestricted(useSignedIn().user)) return null;
  return (
    <SheetButton label="Past day" title="View a past day" kind="plain" icon={CalendarClock} compact needsConnection>
      {(close) => <PastDayForm onDone={close} />}
    </SheetButton>
  );
}

/** Marks a screen that shows a past day. `children` replace its explanation. */
export function PastDayNotice({ children }: { children?: ReactNode }) {
  const [asAt, router] = [useAsAt(), useRouter()];
  const { createdAt, timeZone } = useSignedIn().organisation;
  if (!asAt) return null;
  return (
    <Notice
      tone="warning"
      icon={CalendarClock}
      title={`As recorded on ${formatDay(asAt)}. Read-only.`}
      actions={<Button label="Back to today" onPress={() => router.setQuery({ asAt: null })} />}
    >
      {children ??
        `Anything entered later is left out, even if it happened earlier. Records here began on ${formatDay(dayOf(createdAt, timeZone))}.`}
    </Notice>
  );
}
