import { auditLog, type LogEntry } from '@compliance/domain/audit-log/entry';
import { wordAction, wordActor } from '@compliance/domain/audit-log/wording';
import { modules } from '@compliance/domain/modules';
import { may } from '@compliance/domain/records/access';
import type { BaseRecord } from '@compliance/domain/records/register';
import { capitalised } from '@compliance/domain/records/wording';
import { registerNamed, registers } from '@compliance/domain/registers';
import { users } from '@compliance/domain/users/user';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { EntryDetails, ListScreen, usePeople, useWording } from '../records';
import { useGet, useSignedIn } from '../sync';
import { Empty, InlineLink, Stack, Text } from '../ui';

const log = { ...auditLog, noun: { one: 'entry', many: 'entries' } };

const registerFilter = {
  param: 'entity',
  label: 'Register',
  options: registers.map(({ name, noun }) => ({ value: name, label: capitalised(noun.many) })),
};

/** What an entry is about, under the name that it has today. */
function Subject({ entry: { entity, entityId } }: { entry: LogEntry }) {
  const [{ user }, { nameOf }] = [useSignedIn(), usePeople()];
  const register = registerNamed(entity);
  const path = `/${entity}/${entityId}`;
  const hasScreen = modules.some(({ name }) => name === entity);
  const readable = register && (hasScreen || entity === 'documents') && may(user, 'read', register);
  const { data } = useGet<BaseRecord>(readable ? path : null, undefined, { save: false });
  const title = entity === users.name ? nameOf(entityId) : data && register?.titleOf(data);
  return (
    <Text>
      <Text colour="quiet">{`${capitalised(register?.noun.one ?? entity)}${title ? ': ' : ''}`}</Text>
      {title && hasScreen ? <InlineLink label={title} to={path} /> : title}
    </Text>
  );
}

export function AuditLog() {
  const [wording, { people }] = [useWording(), usePeople()];
  const details = (entry: LogEntry) => <EntryDetails key={entry.id} entry={entry} wording={wording} />;
  return (
    <ListScreen<LogEntry>
      register={log}
      title="Audit log"
      subtitle="Who changed what, and when. Nobody can edit or remove an entry."
      filters={[
        { param: 'userId', label: 'Person', options: people.map(({ id, name }) => ({ value: id, label: name })) },
        registerFilter,
        'action',
        { param: 'at', label: 'Date' },
      ]}
      columns={[
        { key: 'at', width: 176 },
        { key: 'userId', cell: (entry) => wordActor(entry, wording) },
        { key: 'action', width: 128, cell: wordAction },
        { key: 'entityId', flex: 2, cell: (entry) => <Subject entry={entry} /> },
        { key: 'diff', flex: 2.5, cell: details },
      ]}
      item={(entry, word) => ({
        title: wordAction(entry),
        detail: (
          <Stack gap={4}>
            <Text colour="quiet">{`${wordActor(entry, wording)} · ${word('at')}`}</Text>
            <Subject entry={entry} />
            {details(entry)}
          </Stack>
        ),
      })}
      empty={<Empty icon={ScrollText} title="No entries yet" message="Every change to a record appears here." />}
    />
  );
}
