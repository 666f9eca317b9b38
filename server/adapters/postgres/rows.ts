import { logChain, sealedLog } from '@compliance/domain/audit-log/chain';
import { memoise, memoiseByIdentity } from '@compliance/domain/records/memoise';
import { type Collection, type Row, valueAt } from '@compliance/domain/records/register';
import { wordsOf } from '@compliance/domain/records/words';
import { namesOf } from './names';
import { compileObjectBuilder } from './object-builder';
import { listSelectedFields } from './statements';

// Rows travel to and from PostgreSQL as JSON. pg describes and decodes each column of a result separately, which for a
// record of fifty fields costs more than one JSON.parse.

const getRowEncoder = memoiseByIdentity((collection: Collection) => {
  const { columns, searched } = namesOf(collection);
  const fieldNames = [...columns.keys()];
  const buildObject = compileObjectBuilder([...columns.values(), ...(searched ? ['words'] : [])]);
  return (row: Row) => {
    const values = fieldNames.map((name) => valueAt(row, name) ?? undefined);
    if (searched) values.push(wordsOf(collection.fields, row).join(' '));
    return buildObject(values);
  };
});

/** Returns the argument for `json_populate_recordset`, in which a missing key is NULL. */
export const encodeRows = (collection: Collection, rows: readonly Row[]) =>
  JSON.stringify(rows.map(getRowEncoder(collection)));

/** These have few columns and long values. Escaping them as JSON would more than double the time to read the log. */
export const unencodedCollections = new Set<Collection>([sealedLog, logChain]);

/** The connection's time zone is UTC. */
const instantFormat = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

/** `to_char` returns NULL for infinity and drops BC, which would hide such an edit from the integrity check. */
const buildInstantCell = (column: string) =>
  `CASE WHEN ${column} >= '0001-01-01' AND isfinite(${column}) THEN to_char(${column}, '${instantFormat}') ELSE ${column}::text END`;

function createRowDecoder({ fields }: Collection, fieldNames: readonly string[]) {
  const cells = fieldNames.map((name) =>
    fields[name]?.kind === 'instant' ? buildInstantCell(`"${name}"`) : `"${name}"`,
  );
  return {
    /** An expression over columns that are named after the fields. */
    rowExpression: `json_build_array(${cells})`,
    decodeRow: compileObjectBuilder(fieldNames),
  };
}

/** Requests choose the fields, so the number of decoders for one collection needs a bound. */
const maxDecoderCount = 100;

const getDecoderCache = memoiseByIdentity((collection: Collection) =>
  memoise(
    (key) => createRowDecoder(collection, key ? key.split(',') : listSelectedFields(collection)),
    maxDecoderCount,
  ),
);

/** Returns the decoder for `fields` and the id, or for every field. PostgreSQL allows at most 100. */
export const getRowDecoder = (collection: Collection, fields?: readonly string[]) =>
  getDecoderCache(collection)(fields ? listSelectedFields(collection, fields).join() : '');
