import { unseal } from '@compliance/domain/audit-log/chain';
import { listDiffSides } from '@compliance/domain/audit-log/wording';
import { visible } from '@compliance/domain/records/access';
import { and, everything, oneOf } from '@compliance/domain/records/filter';
import { type BaseRecord, type Register, valueAt } from '@compliance/domain/records/register';
import { seesRestricted } from '@compliance/domain/users/roles';
import { type Worker, workers } from '@compliance/domain/workers/worker';
import { groupHistories, type HistoryEntry } from '../audit-log/histories';
import type { Reading } from '../context';
import { groupRows } from '../records/group-rows';
import { withScreening } from '../screening/circumstances';
import { type PartRegister, partRegistersOf } from './dossiers';
import { getLinkKeyPattern, type Namer } from './names';

/** Returns the old and new values of each change that may refer to another record, as partial records. */
function listChangedValues({ own }: Register, entries: readonly HistoryEntry[]): object[] {
  const linkKeyPattern = getLinkKeyPattern(own);
  // Each value of a `create` entry is either still in the record, or the `from` of a later entry.
  return entries
    .filter(({ action, body }) => action !== 'create' && linkKeyPattern.test(body))
    .flatMap((sealed) => listDiffSides(unseal(sealed).diff));
}

/** Adds `screening` to each of `records` if they are workers, with at most two queries for all of them. */
export async function addScreening<R extends BaseRecord>(reading: Reading, { name }: Register, records: R[]) {
  if (name !== workers.name) return records;
  const screenedWorkers: BaseRecord[] = await withScreening(reading, records as BaseRecord[] as Worker[]);
  return screenedWorkers as R[];
}

/** Loads the history, parts and names of `records`, which the viewer must be able to see. Staff get no history. */
export async function loadRelatedRows<E extends HistoryEntry>(
  { tx, viewer, asAt }: Reading,
  namer: Namer,
  register: Register,
  records: readonly BaseRecord[],
  findRecordEntries: (recordIds: readonly string[]) => Promise<E[]>,
) {
  const ids = records.map(({ id }) => id);
  const loadParts = async (part: PartRegister) => {
    const where = and(oneOf(part.field, ids), part.only ?? everything, visible(part.register, viewer));
    const rows = (await tx.find(part.register, { where, asAt })).sort((a, b) => (a.id < b.id ? -1 : 1));
    const getRecords = groupRows(rows, (row) => valueAt(row, part.field));
    return { part, rows, getRecords };
  };
  const [allEntries, parts] = await Promise.all([
    seesRestricted(viewer) ? findRecordEntries(ids) : [],
    Promise.all(partRegistersOf(register).map(loadParts)),
  ]);
  const getHistory = groupHistories(register, allEntries);
  const getEntries = (id: string) => getHistory(id).filter(({ at }) => !asAt || at <= asAt);
  const naming = await namer.loadNaming(
    { fields: register.own, rows: [...records, ...listChangedValues(register, ids.flatMap(getEntries))] },
    ...parts.map(({ part, rows }) => ({ fields: part.register.own, rows })),
  );
  const getParts = (id: string) => parts.map(({ getRecords }) => getRecords(id));
  return { naming, getEntries, getParts };
}
