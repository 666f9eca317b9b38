import type { LogEntry } from '@compliance/domain/audit-log/entry';
import {
  referencesInDiff,
  wordAction,
  wordActor,
  wordChanges,
  wordParticulars,
} from '@compliance/domain/audit-log/wording';
import { getRecordWording, type Wording } from '@compliance/domain/records/wording';
import { registerNamed } from '@compliance/domain/registers';
import { formatInstant } from '@compliance/domain/time/format';
import { seesRestricted } from '@compliance/domain/users/roles';
import { useState } from 'react';
import { type ReadArguments, useList, useSignedIn } from '../sync';
import { Button, Failed, Loading, Section, Stack, Text, Timeline, Touch } from '../ui';
import { useAsAt } from './moment';
import { useWording, WithNames } from './wording';

const shortEnoughToShow = 280;

const Lines = ({ lines }: { lines: string[] }) =>
  [...new Set(lines)].map((line) => (
    <Text key={line} size="small" selectable>
      {line}
    </Text>
  ));

/** What a log entry changed, and why. A new record's values and long changes wait to be asked for. */
export function EntryDetails({ entry, wording }: { entry: LogEntry; wording: Wording }) {
  const [expanded, setExpanded] = useState(false);
  const fields = registerNamed(entry.entity)?.fields ?? {};
  const folded =
    entry.action === 'create' || wordChanges(fields, entry.diff, wording).join('').length > shortEnoughToShow;
  return (
    <Stack gap={0}>
      {(expanded || !folded) && (
        <WithNames references={referencesInDiff(fields, entry.diff)} wording={wording}>
          {(named) => <Lines lines={wordChanges(fields, entry.diff, named)} />}
        </WithNames>
      )}
      <Lines lines={wordParticulars(entry)} />
      {folded && (
        <Touch
          label={null}
          aria-expanded={expanded}
          onPress={() => setExpanded(!expanded)}
          style={{ alignSelf: 'flex-start', marginVertical: -8, paddingVertical: 8 }}
          activeStyle={false}
        >
          <Text size="small" bold colour="accent">
            {expanded ? 'Hide details' : 'Show details'}
          </Text>
        </Touch>
      )}
    </Stack>
  );
}

export function useHistoryRead(recordId: string): ReadArguments {
  const isAllowed = seesRestricted(useSignedIn().user);
  return [isAllowed ? '/audit-log' : null, { entityId: recordId, atTo: useAsAt(), limit: 10 }];
}

/** Every change to a record, newest first. Staff are shown nothing. */
export function History({ record }: { record: { id: string } }) {
  const [path, params] = useHistoryRead(record.id);
  const wording = getRecordWording(useWording(), record);
  const log = useList<LogEntry>(path, params);
  if (path === null) return null;
  return (
    <Section title="History">
      {log.loading && <Loading />}
      {log.error && <Failed error={log.error} onRetry={log.refetch} />}
      <Timeline
        label="History"
        items={log.items.map((entry) => ({
          key: entry.id,
          title: wordAction(entry),
          detail: `${wordActor(entry, wording)} · ${formatInstant(entry.at, wording.timeZone)}`,
          body: <EntryDetails entry={entry} wording={wording} />,
        }))}
      />
      {log.hasMore && <Button label="Show earlier changes" busy={log.loadingMore} onPress={log.loadMore} />}
    </Section>
  );
}
