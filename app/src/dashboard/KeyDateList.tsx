import { type KeyDate, type KeyDates, keyDateDays } from '@compliance/domain/dashboard/dashboard';
import { capitalised } from '@compliance/domain/records/wording';
import { type Day, daysBetween } from '@compliance/domain/time/dates';
import { formatNearDay, formatWeekday } from '@compliance/domain/time/format';
import { useState } from 'react';
import { useMoment } from '../records/moment';
import type { Got } from '../sync';
import { Button, Loaded, RuledList, Section, Text } from '../ui';
import { DashboardRow } from './DashboardRow';

const collapsedRowCount = 6;

function wordDay(day: Day, today: Day): string {
  const ahead = daysBetween(today, day);
  return ahead > 1 && ahead <= keyDateDays ? formatWeekday(day) : capitalised(formatNearDay(day, today));
}

function Dates({ label, dates }: { label: string; dates: KeyDate[] }) {
  const { today } = useMoment();
  return (
    <RuledList label={label}>
      {dates.map(({ day, what, title, path }) => (
        <DashboardRow key={path + title + day} title={title} detail={what} date={wordDay(day, today)} to={path} />
      ))}
    </RuledList>
  );
}

/** `omittedPaths` are those of the tasks that the dashboard already shows elsewhere. */
export function KeyDateList({ query, omittedPaths }: { query: Got<KeyDates>; omittedPaths: readonly string[] }) {
  return (
    <Section title={`Next ${keyDateDays} days`}>
      <Loaded query={query}>
        {(keyDates) => (
          <ExpandableDates {...keyDates} items={keyDates.items.filter(({ path }) => !omittedPaths.includes(path))} />
        )}
      </Loaded>
    </Section>
  );
}

function ExpandableDates({ items, more, later }: KeyDates) {
  const [isExpanded, setExpanded] = useState(false);
  return (
    <>
      {items.length === 0 && <Text colour="quiet">Nothing else is due or expiring.</Text>}
      <Dates label="Key dates" dates={isExpanded ? items : items.slice(0, collapsedRowCount)} />
      {isExpanded && more && (
        <Text size="small" colour="quiet">
          These are the soonest {items.length}. Each register's list has the rest.
        </Text>
      )}
      {items.length > collapsedRowCount && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show ${items.length - collapsedRowCount} more`}
          kind="plain"
          onPress={() => setExpanded(!isExpanded)}
        />
      )}
      {later.length > 0 && (
        <Section title="Further ahead" level={3}>
          <Dates label="Further ahead" dates={later} />
        </Section>
      )}
    </>
  );
}
