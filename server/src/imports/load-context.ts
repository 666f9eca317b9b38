import type { ExistingRecord } from '@compliance/domain/imports/duplicates';
import { type ImportContext, organisationLists } from '@compliance/domain/imports/profile';
import { getProfile } from '@compliance/domain/imports/profiles/index';
import { workerIdentityFields } from '@compliance/domain/imports/worker-index';
import { visible } from '@compliance/domain/records/access';
import { and, everything, type Filter, isNot, notDeleted, oneOf } from '@compliance/domain/records/filter';
import { pick } from '@compliance/domain/records/input';
import { type Register, valueAt } from '@compliance/domain/records/register';
import { isId } from '@compliance/domain/records/schemas';
import { registerNamed } from '@compliance/domain/registers';
import { hasAccess, users } from '@compliance/domain/users/user';
import { type Worker, workers } from '@compliance/domain/workers/worker';
import { loadOrganisation, type Reading } from '../context';
import { inSlices } from '../records/slices';

/** A whole worker is about a hundred times as large as the fields that identify a record. */
const workerBatchSize = 200;

const listRegisters = (names: readonly string[] = []) => names.flatMap((name) => registerNamed(name) ?? []);

async function loadLinkOptions({ tx, viewer }: Reading, register: Register): Promise<ImportContext['links']> {
  const links: ImportContext['links'] = {};
  for (const linked of listRegisters(getProfile(register).linkedRegisters)) {
    const records = await tx.find(linked, { where: and(notDeleted, visible(linked, viewer)), limit: 1000 });
    links[linked.name] = records.map((record) => ({
      value: record.id,
      label: linked.titleOf(record),
      aliases: ['reference', 'oldReference', 'number', 'title'].map((name) => String(valueAt(record, name) ?? '')),
    }));
  }
  return links;
}

export async function loadImportContext(reading: Reading, register: Register): Promise<ImportContext> {
  const { tx, viewer, now, today, timeZone } = reading;
  const [organisation, allUsers, links] = await Promise.all([
    loadOrganisation(reading),
    tx.find(users, { fields: ['name', 'email', 'role', 'active', 'accessEndsOn'] }),
    loadLinkOptions(reading, register),
  ]);
  return {
    now,
    today,
    timeZone,
    userId: viewer.id,
    users: allUsers.map((user) => ({
      id: user.id,
      name: user.name,
      email: user.email,
      role: user.role,
      hasAccess: hasAccess(user, today),
    })),
    links,
    ...pick(organisation, organisationLists),
  };
}

/** Omits deleted and hidden records. It reads them in one statement, because a page in id order scans the register. */
async function loadRecords({ tx, viewer }: Reading, register: Register, filter: Filter): Promise<ExistingRecord[]> {
  const fields = register.name === workers.name ? workerIdentityFields : ['importKey', 'oldReference'];
  const where = and(filter, notDeleted, visible(register, viewer));
  const records: unknown[] = await tx.find(register, { where, fields });
  return records as ExistingRecord[];
}

/**
 * The records against which rows are deduplicated. Deleted ones are omitted, so that a mistaken import can be redone.
 * Only a worker, or a row of the product's own export, can equal a record that was not imported.
 */
export function loadExistingRecords(
  reading: Reading,
  register: Register,
  isExport: boolean,
): Promise<ExistingRecord[]> {
  const includesEntered = isExport || register.name === workers.name;
  return loadRecords(reading, register, includesEntered ? everything : isNot('importKey', null));
}

export async function loadWorkers({ tx }: Pick<Reading, 'tx'>, ids: readonly string[]): Promise<Worker[]> {
  const loaded: Worker[] = [];
  for (const batchIds of inSlices(ids, workerBatchSize)) {
    loaded.push(...(await tx.find(workers, { where: oneOf('id', batchIds) })));
  }
  return loaded;
}

export async function loadIdsByExportedId(reading: Reading, register: Register): Promise<Map<string, string>> {
  const ids = new Map<string, string>();
  for (const linked of listRegisters(getProfile(register).restoredLinkRegisters)) {
    for (const { id, importKey } of await loadRecords(reading, linked, everything)) {
      ids.set(`${linked.name}/${id}`, id);
      if (isId(importKey)) ids.set(`${linked.name}/${importKey}`, id);
    }
  }
  return ids;
}
