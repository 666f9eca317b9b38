import { type KeyDate, type KeyDates, keyDateDays } from '@compliance/domain/dashboard/dashboard';
import { capitalised } from '@compliance/domain/records/wording';
import { type Day, daysBetween } from '@compliance/domain/time/dates';
import { formatNearDay, formatWeekday } from '@compliance/domain/time/format';
import { useState } from 'react';
import { useMoment } from '../records/moment';
import { useGet } from '../sync';
import { Button, ListItem, Loaded, RuledList, Section, Text } from '../ui';

const shownAtFirst = 8;

function wordDay(day: Day, today: Day): string {
  const ahead = daysBetween(today, day);
  return ahead > 1 && ahead <= keyDateDays ? formatWeekday(day) : capitalised(formatNearDay(day, today));
}

function Dates({ label, dates }: { label: string; dates: KeyDate[] }) {
  const { today } = useMoment();
  return (
    <RuledList label={label}>
      {dates.map(({ day, what, title, path }) => (
        <ListItem key={path + title + day} title={title} detail={what} aside={wordDay(day, today)} to={path} />
      ))}
    </RuledList>
  );
}

export function KeyDateList() {
  const [all, setAll] = useState(false);
  return (
    <Section title={`Next ${keyDateDays} days`}>
      <Loaded query={useGet<KeyDates>('/dashboard/key-dates')}>
        {({ items, more, later }) => (
          <>
            {items.length === 0 && <Text colour="quiet">No reviews, expiries or tasks fall in these days.</Text>}
            <Dates label="Key dates" dates={all ? items : items.slice(0, shownAtFirst)} />
            {all && more && (
              <Text size="small" colour="quiet">
                These are the soonest {items.length}. Each register's list has the rest.
              </Text>
            )}
            {items.length > shownAtFirst && (
              <Button
                label={all ? 'Show fewer' : `Show ${items.length - shownAtFirst} more`}
                kind="plain"
                onPress={() => setAll(!all)}
              />
            )}
            {later.length > 0 && (
              <Section title="Further ahead" level={3}>
                <Dates label="Further ahead" dates={later} />
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}
