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
import { findEntries, groupHistories } from '../audit-log/histories';
import { holdersAfter } from '../documents/holders';
import type { Reader } from '../ports/store';
import { groupRows } from '../records/group-rows';
import { inBatches } from '../records/list';
import { loadBatchesAhead } from '../records/load-batches';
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

const batchSize = 100;

/** Whether `actual` is a permutation of `expected`, which has no duplicates. */
function hasSameMembers(expected: readonly string[], actual: readonly string[]): boolean {
  const unmatched = new Set(expected);
  return actual.length === expected.length && actual.every((member) => unmatched.delete(member));
}

const serialiseRows = ({ fields }: Collection, rows: readonly Row[]) =>
  rows.map((row) => canonicalJson(pick(row, Object.keys(fields) as (keyof Row)[])));

type Batch = Awaited<ReturnType<typeof loadBatch>>;

/** Loads everything that `records` are compared with. */
async function loadBatch(tx: Reader, register: Register, past: Collection<PastVersion>, records: BaseRecord[]) {
  const ids = records.map(({ id }) => id);
  const findRowsBy = async <R extends Row>(table: Collection<R>, field: keyof R & string) =>
    groupRows(await tx.find(table, { where: oneOf(field, ids) }), (row) => row[field]);
  const loadDependant = async (dependant: Dependant) => ({
    ...dependant,
    getStoredRows: await findRowsBy(dependant.table, 'recordId'),
  });
  const [getHistory, getPastVersions, searchWords, dependants] = await Promise.all([
    findEntries(tx, ids).then((entries) => groupHistories(register, entries)),
    findRowsBy(past, 'id'),
    tx.queries.searchWords(register, ids),
    Promise.all(dependantsOf(register).map(loadDependant)),
  ]);
  return { records, getHistory, getPastVersions, searchWords, dependants };
}

function listProblems(register: Register, live: BaseRecord, batch: Batch, timeZone: string): string[] {
  const versions = replay(register, batch.getHistory(live.id).map(unseal));
  const problems = [...discrepancies(register, versions, { live, past: batch.getPastVersions(live.id) }, timeZone)];
  // The derived rows of a record that differs from the log would only repeat that problem.
  if (problems.length > 0) return problems;
  for (const { table, expected, getStoredRows } of batch.dependants) {
    if (!hasSameMembers(serialiseRows(table, expected(versions)), serialiseRows(table, getStoredRows(live.id)))) {
      problems.push(`Its rows in ${table.name} do not follow from it.`);
    }
  }
  if (!hasSameMembers(wordsOf(register.fields, live), batch.searchWords.get(live.id) ?? [])) {
    problems.push('The words by which a search finds it do not follow from it.');
  }
  return problems;
}

/** Replays the log against each of a register's records, their past versions and their derived rows. */
export async function checkRegister({ tx, timeZone, found, advance }: Examination, register: Register): Promise<void> {
  const past = pastOf(register);
  const batches = loadBatchesAhead(tx, register, { limit: batchSize }, (records) =>
    loadBatch(tx, register, past, records),
  );
  for await (const batch of batches) {
    for (const live of batch.records) {
      const reportProblem = (problem: string) => found({ register: register.name, recordId: live.id, problem });
      try {
        listProblems(register, live, batch, timeZone).forEach(reportProblem);
      } catch {
        // Text that has been tampered with can have any shape.
        reportProblem('Its history cannot be read.');
      }
    }
    advance(batch.records.length);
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
