import { sealedLog } from '@compliance/domain/audit-log/chain';
import { changeActions } from '@compliance/domain/audit-log/entry';
import { documentHolders } from '@compliance/domain/documents/holders';
import type { Scope } from '@compliance/domain/exports/export';
import { modules } from '@compliance/domain/modules';
import { may, visible } from '@compliance/domain/records/access';
import { and, atLeast, atMost, everything, is, notDeleted, oneOf, or } from '@compliance/domain/records/filter';
import { readListParams } from '@compliance/domain/records/listing';
import { type Register, valueAt } from '@compliance/domain/records/register';
import { type Period, periodOf } from '@compliance/domain/time/dates';
import type { Reading } from '../../context';
import { inBatches } from '../../records/list';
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
}

const recordsToAPage = 100;
const partsLikeOneRecord = 20;
const limit = 2000;

/** The records that were created or changed in the period, or in force during it. */
async function idsOfPeriod({ tx, now }: Reading, register: Register, period: Period): Promise<Set<string>> {
  const { start, end } = period;
  const ids = new Set<string>();
  const changed = and(
    is('entity', register.name),
    atLeast('at', start),
    atMost('at', end),
    oneOf('action', Object.keys(changeActions)),
  );
  for await (const entries of inBatches(tx, sealedLog, {
    where: changed,
    sort: { field: 'at' },
    fields: ['at', 'entityId'],
    limit,
  })) {
    for (const { entityId } of entries) ids.add(entityId);
  }
  const inForce = and(
    register.inForce?.(period) ?? atMost('createdAt', end),
    or(notDeleted, atLeast('deletedAt', start)),
  );
  // A record's own times count as well, so that taking entries out of the log cannot take it out of a pack.
  const where = or(inForce, ...['createdAt', 'updatedAt'].map((time) => and(atLeast(time, start), atMost(time, end))));
  for (const asAt of end < now ? [undefined, end] : [undefined]) {
    for await (const records of inBatches(tx, register, { where, asAt, fields: [], limit })) {
      for (const { id } of records) ids.add(id);
    }
  }
  return ids;
}

export async function surveyOf(reading: Reading, scope: Scope): Promise<Survey> {
  const { tx, viewer, timeZone } = reading;
  const narrowing = await narrowingOf(tx, scope);
  const narrowed = scope.recordIds.length + scope.standardIds.length > 0;
  const survey: Survey = { sections: [], parts: new Map(), pageOf: new Map(), documentIds: [] };

  async function idsIn(register: Register): Promise<string[]> {
    const wanted =
      scope.recordIds.length > 0
        ? new Set(scope.recordIds)
        : await idsOfPeriod(reading, register, periodOf(scope.from, scope.to, timeZone));
    const { sort } = readListParams(register, {}, viewer, reading);
    const where = and(visible(register, viewer), narrowing(register));
    const ids: string[] = [];
    for await (const records of inBatches(tx, register, { where, sort, fields: [sort.field], limit })) {
      for (const { id } of records) if (wanted.delete(id)) ids.push(id);
    }
    return ids;
  }

  /** Notes the parts of these records, and answers how many each has. */
  async function countParts(whole: Register, ids: ReadonlySet<string>): Promise<Map<string, number>> {
    const counts = new Map<string, number>();
    for (const { register, field, only = everything } of partRegistersOf(whole)) {
      const found: string[] = [];
      for await (const parts of inBatches(tx, register, {
        where: and(only, visible(register, viewer)),
        fields: [field],
        limit,
      })) {
        for (const part of parts) {
          const wholeId = String(valueAt(part, field));
          if (!ids.has(wholeId)) continue;
          found.push(part.id);
          counts.set(wholeId, (counts.get(wholeId) ?? 0) + 1);
        }
      }
      survey.parts.set(register, found);
    }
    return counts;
  }

  for (const register of modules) {
    if (!scope.modules.includes(register.name) || !may(viewer, 'read', register)) continue;
    const ids = await idsIn(register);
    if (narrowed && ids.length === 0) continue;
    const partCounts = await countParts(register, new Set(ids));
    const pages: RecordPage[] = [];
    let filled = recordsToAPage;
    for (const id of ids) {
      if (filled >= recordsToAPage) {
        pages.push({ path: paths.page(`${register.name}-records-${pages.length + 1}`), ids: [] });
        filled = 0;
      }
      const page = pages.at(-1) as RecordPage;
      page.ids.push(id);
      survey.pageOf.set(id, page);
      filled += 1 + (partCounts.get(id) ?? 0) / partsLikeOneRecord;
    }
    survey.sections.push({ register, count: ids.length, pages });
  }
  for (const [register, ids] of survey.parts)
    survey.parts.set(
      register,
      ids.filter((id) => !survey.pageOf.has(id)),
    );

  // Files that a record once held are taken too, since its history names them.
  const documentIds = new Set<string>();
  for await (const holders of inBatches(tx, documentHolders, { fields: ['documentId', 'recordId'], limit })) {
    for (const { documentId, recordId } of holders) if (survey.pageOf.has(recordId)) documentIds.add(documentId);
  }
  return { ...survey, documentIds: [...documentIds].sort() };
}
