import { sealedLog } from '@compliance/domain/audit-log/chain';
import { changeActions } from '@compliance/domain/audit-log/entry';
import { documentHolders } from '@compliance/domain/documents/holders';
import type { Scope } from '@compliance/domain/exports/export';
import { modules } from '@compliance/domain/modules';
import { may, visible } from '@compliance/domain/records/access';
import {
  and,
  atLeast,
  atMost,
  between,
  everything,
  type Filter,
  is,
  not,
  notDeleted,
  oneOf,
  or,
} from '@compliance/domain/records/filter';
import { readListParams } from '@compliance/domain/records/listing';
import { type Collection, type Register, type Row, valueAt } from '@compliance/domain/records/register';
import { type Period, periodOf } from '@compliance/domain/time/dates';
import type { Reading } from '../../context';
import type { Query, Reader } from '../../ports/store';
import { inBatches } from '../../records/list';
import { prefetchItems } from '../../records/prefetch';
import { partRegistersOf } from '../dossiers';
import { paths } from './layout';
import { narrowingOf } from './narrowing';

// Settles what a pack holds before any of it is written, so that every page can link to every other.
// Ids are all that is kept of each record.

export interface RecordPage {
  path: string;
  ids: string[];
}

export interface Section {
  register: Register;
  count: number;
  pages: RecordPage[];
}

export interface Survey {
  /** The chosen modules. */
  sections: Section[];
  /** Parts of their records that are in no section, such as acknowledgements. */
  parts: Map<Register, string[]>;
  pageOf: Map<string, RecordPage>;
  documentIds: string[];
  /** The records of the sections and the parts together. */
  recordCount: number;
}

const recordsPerPage = 100;
/** This many parts take as much of a page as one record. */
const partsPerRecord = 20;
const batchSize = 2000;

async function scanRows<R extends Row>(
  tx: Reader,
  collection: Collection<R>,
  query: Query,
  visitRow: (row: R) => void,
) {
  for await (const rows of prefetchItems(inBatches(tx, collection, { ...query, limit: batchSize })))
    rows.forEach(visitRow);
}

/** Returns those of `ids` whose records were created or changed in the period, or were in force during it. */
async function filterByPeriod(
  { tx, now }: Reading,
  register: Register,
  period: Period,
  ids: string[],
): Promise<string[]> {
  const { start, end } = period;
  const inForce = and(
    register.inForce?.(period) ?? atMost('createdAt', end),
    or(notDeleted, atLeast('deletedAt', start)),
  );
  // A record's own times count as well, so that taking entries out of the log cannot take it out of a pack.
  const where = or(inForce, between('createdAt', start, end), between('updatedAt', start, end));
  const unmatchedIds = new Set<string>();
  await scanRows(tx, register, { where: not(where), fields: [] }, ({ id }) => unmatchedIds.add(id));
  if (unmatchedIds.size === 0) return ids;
  if (end < now) await scanRows(tx, register, { where, asAt: end, fields: [] }, ({ id }) => unmatchedIds.delete(id));
  const changes = and(
    is('entity', register.name),
    between('at', start, end),
    oneOf('action', Object.keys(changeActions)),
  );
  const query = { where: changes, sort: { field: 'at' }, fields: ['at', 'entityId'] };
  await scanRows(tx, sealedLog, query, ({ entityId }) => unmatchedIds.delete(entityId));
  return ids.filter((id) => !unmatchedIds.has(id));
}

/** Returns the ids of the register's records that are in `scope`, in its default order. */
async function findRecordIds(reading: Reading, scope: Scope, register: Register, narrowing: Filter): Promise<string[]> {
  const { tx, viewer, timeZone } = reading;
  const { sort } = readListParams(register, {}, viewer, reading);
  // Not in batches: the sort's index omits deleted records, so each batch would sort the whole register again.
  const rows = await tx.find(register, { where: and(visible(register, viewer), narrowing), sort, fields: [] });
  const ids = rows.map(({ id }) => id);
  if (scope.recordIds.length > 0 || ids.length === 0) return ids;
  return filterByPeriod(reading, register, periodOf(scope.from, scope.to, timeZone), ids);
}

/** Returns the ids of these records' parts by register, and the number of parts that each record has. */
async function findParts({ tx, viewer }: Reading, parentRegister: Register, parentIds: ReadonlySet<string>) {
  const idsByRegister = new Map<Register, string[]>();
  const countsByParentId = new Map<string, number>();
  for (const { register, field, only = everything } of partRegistersOf(parentRegister)) {
    const partIds: string[] = [];
    await scanRows(tx, register, { where: and(only, visible(register, viewer)), fields: [field] }, (part) => {
      const parentId = String(valueAt(part, field));
      if (!parentIds.has(parentId)) return;
      partIds.push(part.id);
      countsByParentId.set(parentId, (countsByParentId.get(parentId) ?? 0) + 1);
    });
    idsByRegister.set(register, partIds);
  }
  return { idsByRegister, countsByParentId };
}

function paginateRecords({ name }: Register, ids: readonly string[], partCounts: Map<string, number>): RecordPage[] {
  const pages: RecordPage[] = [];
  let pageSize = recordsPerPage;
  for (const id of ids) {
    if (pageSize >= recordsPerPage) {
      pages.push({ path: paths.page(`${name}-records-${pages.length + 1}`), ids: [] });
      pageSize = 0;
    }
    pages.at(-1)?.ids.push(id);
    pageSize += 1 + (partCounts.get(id) ?? 0) / partsPerRecord;
  }
  return pages;
}

export async function surveyRecords(reading: Reading, scope: Scope): Promise<Survey> {
  const { tx, viewer } = reading;
  const getNarrowing = await narrowingOf(tx, scope);
  const isNarrowed = scope.recordIds.length + scope.standardIds.length > 0;
  const sections: Section[] = [];
  const parts: Survey['parts'] = new Map();
  const pageOf: Survey['pageOf'] = new Map();

  for (const register of modules) {
    if (!scope.modules.includes(register.name) || !may(viewer, 'read', register)) continue;
    const ids = await findRecordIds(reading, scope, register, getNarrowing(register));
    if (isNarrowed && ids.length === 0) continue;
    const { idsByRegister, countsByParentId } = await findParts(reading, register, new Set(ids));
    for (const [partRegister, partIds] of idsByRegister) parts.set(partRegister, partIds);
    const pages = paginateRecords(register, ids, countsByParentId);
    for (const page of pages) for (const id of page.ids) pageOf.set(id, page);
    sections.push({ register, count: ids.length, pages });
  }
  for (const [register, partIds] of parts) {
    const idsWithoutPage = partIds.filter((id) => !pageOf.has(id));
    parts.set(register, idsWithoutPage);
  }

  // Files that a record once held are included too, since its history names them.
  const documentIds = new Set<string>();
  await scanRows(tx, documentHolders, { fields: ['documentId', 'recordId'] }, ({ documentId, recordId }) => {
    if (pageOf.has(recordId)) documentIds.add(documentId);
  });
  const recordCount = [...parts.values()].reduce((sum, ids) => sum + ids.length, pageOf.size);
  return { sections, parts, pageOf, recordCount, documentIds: [...documentIds].sort() };
}
