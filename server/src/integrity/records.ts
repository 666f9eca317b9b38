import { canonicalJson } from '@compliance/domain/audit-log/canonical';
import { unseal } from '@compliance/domain/audit-log/chain';
import { documentHolders } from '@compliance/domain/documents/holders';
import { discrepancies, type PastVersion, replay } from '@compliance/domain/integrity/replay';
import { instant } from '@compliance/domain/records/fields';
import { and, everything, type Filter, is, not, oneOf, related } from '@compliance/domain/records/filter';
import { pick } from '@compliance/domain/records/input';
import {
  type BaseRecord,
  type Collection,
  type Register,
  type Row,
  valueAt,
} from '@compliance/domain/records/register';
import { wordsOf } from '@compliance/domain/records/words';
import { registers } from '@compliance/domain/registers';
import { holdersAfter } from '../documents/holders';
import { groupedBy, historiesOf } from '../exports/dossiers';
import { inBatches } from '../records/list';
import type { Examination } from './examination';

/** The table in which the save path keeps each version that it replaces. */
const pastOf = ({ name, fields }: Register): Collection<PastVersion> => ({
  name: `${name}-past`,
  fields: {
    ...Object.fromEntries(Object.entries(fields).filter(([, { personal }]) => !personal)),
    heldUntil: instant('Held until'),
  },
});

/** Rows that the save path works out from a record's versions. Lists, counts and access to files rest on them. */
interface Dependant {
  table: Collection<Row & { recordId: string }>;
  /** Its rows that belong to this register. */
  ours: Filter;
  expected(versions: BaseRecord[]): Row[];
}

/** Several registers can share a derived table. Matches the rows that belong to no record of the other registers. */
function omitOtherRegistersRows(register: Register, table: Collection): Filter {
  const otherRegisters = registers.filter(
    (other) => other !== register && other.derived?.some((derived) => derived.table === table),
  );
  return and(...otherRegisters.map((other) => not(related('recordId', other, 'id'))));
}

const dependantsOf = (register: Register): Dependant[] => [
  ...(register.derived ?? []).map(({ table, rowsOf }) => ({
    table,
    ours: omitOtherRegistersRows(register, table),
    expected: (versions: BaseRecord[]) => versions.slice(-1).flatMap(rowsOf),
  })),
  {
    table: documentHolders,
    ours: is('register', register.name),
    expected(versions) {
      const rows = holdersAfter(
        register,
        versions.map((after, index) => ({ before: versions[index - 1] ?? null, after })),
      );
      return [...new Map(rows.map((row) => [row.id, row])).values()];
    },
  },
];

const sameMembers = (a: readonly string[], b: readonly string[]) =>
  [...a].sort().join('\n') === [...b].sort().join('\n');

const asStored = ({ fields }: Collection, rows: readonly Row[]) =>
  rows.map((row) => canonicalJson(pick(row, Object.keys(fields) as (keyof Row)[])));

async function checkBatch(
  examination: Examination,
  register: Register,
  past: Collection<PastVersion>,
  records: BaseRecord[],
) {
  const { tx, timeZone, found } = examination;
  const ids = records.map(({ id }) => id);
  const rowsBy = async <R extends Row>(table: Collection<R>, field: keyof R & string) =>
    groupedBy(await tx.find(table, { where: oneOf(field, ids) }), (row) => row[field]);
  const [historyOf, pastOfRecord, searchWords, dependants] = await Promise.all([
    historiesOf(tx, register, ids),
    rowsBy(past, 'id'),
    tx.queries.searchWords(register, ids),
    Promise.all(dependantsOf(register).map(async (one) => ({ ...one, storedOf: await rowsBy(one.table, 'recordId') }))),
  ]);

  function problemsWith(live: BaseRecord): string[] {
    const versions = replay(register, historyOf(live.id).map(unseal));
    const problems = [...discrepancies(register, versions, { live, past: pastOfRecord(live.id) }, timeZone)];
    // What is worked out from a record that is already wrong would only say the same again.
    if (problems.length > 0) return problems;
    for (const { table, expected, storedOf } of dependants) {
      if (!sameMembers(asStored(table, expected(versions)), asStored(table, storedOf(live.id)))) {
        problems.push(`Its rows in ${table.name} do not follow from it.`);
      }
    }
    if (!sameMembers(wordsOf(register.fields, live), searchWords.get(live.id) ?? [])) {
      problems.push('The words by which a search finds it do not follow from it.');
    }
    return problems;
  }

  for (const live of records) {
    const report = (problem: string) => found({ register: register.name, recordId: live.id, problem });
    try {
      problemsWith(live).forEach(report);
    } catch {
      // Text that has been tampered with can have any shape.
      report('Its history cannot be read.');
    }
  }
}

/** Replays the log against each of a register's records, their past versions and all that is worked out from them. */
export async function checkRegister(examination: Examination, register: Register): Promise<void> {
  const { tx, found, advance } = examination;
  const past = pastOf(register);
  for await (const records of inBatches(tx, register, { limit: 200 })) {
    await checkBatch(examination, register, past, records);
    advance(records.length);
  }
  const tables = [
    { table: past, field: 'id', ours: everything },
    ...dependantsOf(register).map((one) => ({ ...one, field: 'recordId' })),
  ];
  for (const { table, field, ours } of tables) {
    for await (const strays of inBatches<Row>(tx, table, {
      where: and(ours, not(related(field, register, 'id'))),
      fields: [field],
    })) {
      for (const stray of strays) {
        found({
          register: register.name,
          recordId: String(valueAt(stray, field)),
          problem: `It does not exist, yet has a row in ${table.name}.`,
        });
      }
    }
  }
}
