import { type SealedEntry, sealedLog } from '@compliance/domain/audit-log/chain';
import { memoiseByIdentity } from '@compliance/domain/records/memoise';
import type { Collection } from '@compliance/domain/records/register';
import { columnOf, namesOf } from './names';
import { encodeRows } from './rows';

function listStoredColumns(collection: Collection, fields = Object.keys(collection.fields)): string[] {
  const hasEveryField = fields.length === Object.keys(collection.fields).length;
  return [
    ...fields.map((field) => columnOf(collection, field)),
    ...(hasEveryField && namesOf(collection).searched ? ['words'] : []),
  ];
}

/**
 * Copies stored versions into the past table, without personal fields, and fails unless all `$2` of them were still
 * current. `$1` is JSON because PostgreSQL would plan the statement again for each call if it could count array items.
 */
function buildKeepPastStatement(register: Collection): string {
  const { table } = namesOf(register);
  const fields = Object.keys(register.fields).filter((name) => !register.fields[name]?.personal);
  const columns = listStoredColumns(register, fields);
  return `WITH kept AS (
    INSERT INTO ${table}_past (held_until, ${columns})
    SELECT change.until, stored.* FROM json_to_recordset($1) change (id uuid, seen timestamptz, until timestamptz),
      LATERAL (SELECT ${columns} FROM ${table} t WHERE t.id = change.id AND t.updated_at IS NOT DISTINCT FROM change.seen FOR NO KEY UPDATE) stored
    RETURNING 1
  ) SELECT raise_version_conflict() FROM kept HAVING count(*) <> $2`;
}

/** In `insert` and `upsert`, `$1` is the result of `encodeRows`. */
export const getWriteStatements = memoiseByIdentity((collection: Collection) => {
  const { table } = namesOf(collection);
  const columns = listStoredColumns(collection);
  const assignments = columns
    .filter((column) => !['"id"', '"org_id"'].includes(column))
    .map((column) => `${column} = excluded.${column}`);
  const insert = `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)`;
  return {
    insert,
    upsert: `${insert} ON CONFLICT (org_id, id) DO UPDATE SET ${assignments}`,
    keepPast: buildKeepPastStatement(collection),
  };
});

const { body: _body, ...shortLogFields } = sealedLog.fields;
const logWithoutBodies: Collection = { ...sealedLog, fields: shortLogFields };
const shortLogColumns = listStoredColumns(logWithoutBodies);

/**
 * Takes the values of `encodeLogEntries`. The bodies are JSON, and so have no line break. They are sent as lines of
 * text, which spares escaping and unescaping them as JSON strings.
 */
export const insertLogStatement = `INSERT INTO audit_log (${shortLogColumns}, body)
  SELECT ${shortLogColumns}, string_to_table
  FROM ROWS FROM (json_populate_recordset(NULL::audit_log, $1), string_to_table($2, E'\\n'))`;

export const encodeLogEntries = (entries: readonly SealedEntry[]) => [
  encodeRows(logWithoutBodies, entries),
  entries.map(({ body }) => body).join('\n'),
];
