import { auditLog, type LogEntry } from '@compliance/domain/audit-log/entry';
import { wordAction, wordActor } from '@compliance/domain/audit-log/wording';
import { capitalised, getRecordWording } from '@compliance/domain/records/wording';
import { registers } from '@compliance/domain/registers';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { EntryDetails, ListScreen, usePeople, useWording } from '../records';
import { Empty, Stack, Text } from '../ui';
import { Subject } from './Subject';

const log = { ...auditLog, noun: { one: 'entry', many: 'entries' } };

const registerFilter = {
  param: 'entity',
  label: 'Register',
  options: registers.map(({ name, noun }) => ({ value: name, label: capitalised(noun.many) })),
};

export function AuditLog() {
  const [wording, { people }] = [useWording(), usePeople()];
  const details = (entry: LogEntry) => (
    <EntryDetails key={entry.id} entry={entry} wording={getRecordWording(wording, entry)} />
  );
  return (
    <ListScreen<LogEntry>
      register={log}
      title="Audit log"
      // Counting would apply the visibility rules to every entry, and a log can have millions.
      params={{ count: 'capped' }}
      subtitle="Who changed what, and when. Nobody can edit or remove an entry."
      filters={[
        { param: 'userId', label: 'Person', options: people.map(({ id, name }) => ({ value: id, label: name })) },
        registerFilter,
        'action',
        { param: 'at', label: 'Date' },
      ]}
      columns={[
        { key: 'at', width: 176 },
        { key: 'userId', flex: 1.3, cell: (entry) => wordActor(entry, wording) },
        { key: 'action', width: 128, cell: wordAction },
        { key: 'entityId', flex: 2, cell: (entry, entries) => <Subject entry={entry} entries={entries} /> },
        { key: 'diff', flex: 2.5, cell: details },
      ]}
      item={(entry, word, entries) => ({
        title: wordAction(entry),
        detail: (
          <Stack gap={4}>
            <Text colour="quiet">{`${wordActor(entry, wording)} · ${word('at')}`}</Text>
            <Subject entry={entry} entries={entries} />
            {details(entry)}
          </Stack>
        ),
      })}
      empty={<Empty icon={ScrollText} title="No entries yet" message="Every change to a record appears here." />}
    />
  );
}
