import type { LogEntry } from '@compliance/domain/audit-log/entry';
import { auditExports } from '@compliance/domain/exports/export';
import { organisations } from '@compliance/domain/organisation/organisation';
import { type Acknowledgement, acknowledgements } from '@compliance/domain/policies/acknowledgement';
import { policies } from '@compliance/domain/policies/policy';
import type { BaseRecord } from '@compliance/domain/records/register';
import { capitalised } from '@compliance/domain/records/wording';
import { registerNamed } from '@compliance/domain/registers';
import { users } from '@compliance/domain/users/user';
import { useHasScreen } from '../navigation';
import { RecordLink, useRecordsById } from '../records';
import { useNameOf } from '../records/PeopleProvider';
import { useGet, useSignedIn } from '../sync';
import { InlineLink, Text } from '../ui';

const namedTogether = 50;

/** What an entry is about, under the name that it has today. */
export function Subject({ entry, entries }: { entry: LogEntry; entries: readonly LogEntry[] }) {
  const { entity, entityId } = entry;
  const nameOf = useNameOf();
  const { organisation } = useSignedIn();
  const register = registerNamed(entity);
  const path = `/${entity}/${entityId}`;
  const linked = useHasScreen(path);

  // Neighbouring rows ask the same question, which is sent once. Only a deleted record needs one of its own.
  const first = Math.floor(entries.indexOf(entry) / namedTogether) * namedTogether;
  const ids = entries
    .slice(first, first + namedTogether)
    .flatMap((other) => (other.entity === entity ? other.entityId : []));
  const titled = ![users.name, organisations.name].includes(entity);
  const neighbours = useRecordsById(titled ? register : undefined, ids).data?.items;
  const listed = neighbours?.find(({ id }) => id === entityId);
  const record = useGet<BaseRecord>(neighbours && !listed ? path : null).data ?? listed;

  if (entity === auditExports.name) {
    // A list's CSV and a board report are not stored, so their entries have the organisation's id.
    if (entityId === organisation.id) return <Text colour="quiet">A list or report</Text>;
    return <Text>{linked ? <InlineLink label="Audit pack" to={path} /> : 'Audit pack'}</Text>;
  }

  if (record && entity === acknowledgements.name) {
    const { policyId, version } = record as Acknowledgement;
    return (
      <Text>
        <Text colour="quiet">Acknowledgement: </Text>
        <RecordLink register={policies} id={policyId} />
        {`, version ${version}`}
      </Text>
    );
  }

  const title = entity === users.name ? nameOf(entityId) : record && register?.titleOf(record);
  return (
    <Text>
      <Text colour="quiet">{`${capitalised(register?.noun.one ?? entity)}${title ? ': ' : ''}`}</Text>
      {title && linked ? <InlineLink label={title} to={path} /> : title}
    </Text>
  );
}
