import type { ExistingRecord } from '@compliance/domain/imports/duplicates';
import { type ImportContext, organisationLists } from '@compliance/domain/imports/profile';
import { getProfile } from '@compliance/domain/imports/profiles/index';
import { visible } from '@compliance/domain/records/access';
import { and, notDeleted } from '@compliance/domain/records/filter';
import { pick } from '@compliance/domain/records/input';
import { type Register, valueAt } from '@compliance/domain/records/register';
import { registerNamed } from '@compliance/domain/registers';
import { hasAccess, users } from '@compliance/domain/users/user';
import { workers } from '@compliance/domain/workers/worker';
import { loadOrganisation, type Reading } from '../context';

async function loadLinkOptions({ tx, viewer }: Reading, register: Register): Promise<ImportContext['links']> {
  const links: ImportContext['links'] = {};
  for (const linked of getProfile(register).linkedRegisters?.flatMap((name) => registerNamed(name) ?? []) ?? []) {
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
    tx.find(users),
    loadLinkOptions(reading, register),
  ]);
  return {
    now,
    today,
    timeZone,
    userId: viewer.id,
    users: allUsers.map((user) => ({
      ...pick(user, ['id', 'name', 'email', 'role']),
      hasAccess: hasAccess(user, today),
    })),
    links,
    ...pick(organisation, organisationLists),
  };
}

/** The records against which rows are deduplicated. Deleted ones are omitted, so that a mistaken import can be redone. */
export async function loadExistingRecords({ tx, viewer }: Reading, register: Register): Promise<ExistingRecord[]> {
  const fields = register.name === workers.name ? undefined : ['importKey', 'oldReference'];
  const records = await tx.find(register, { where: and(notDeleted, visible(register, viewer)), fields });
  return records as unknown as ExistingRecord[];
}
