import { oneOf } from '@compliance/domain/records/filter';
import { matches } from '@compliance/domain/records/matching';
import { type BaseRecord, type Register, valueAt } from '@compliance/domain/records/register';
import { matchHeldRecords, type Responsibility, responsibilities } from '@compliance/domain/users/responsibilities';
import { isAssignable, users } from '@compliance/domain/users/user';
import type { Work } from '../context';
import type { Version } from '../ports/store';

/** The user who becomes responsible again because `version` restores or reopens a record that still names them. */
function getRevivedHolderId(responsibility: Responsibility, { before, after }: Version): string | undefined {
  const { register, field } = responsibility;
  const holderId = valueAt(after, field) as string | null;
  if (!before || !holderId || holderId !== valueAt(before, field)) return undefined;
  const holderFilter = matchHeldRecords(responsibility, holderId);
  return !matches(register, before, holderFilter) && matches(register, after, holderFilter) ? holderId : undefined;
}

/**
 * A handover skips deleted and finished records. When one is restored or reopened and the user that it names can no
 * longer hold it, it goes to the manager who brings it back.
 */
export async function reassignRevived<R extends BaseRecord, V extends Version<R>>(
  { tx, viewer, today }: Work,
  register: Register<R>,
  versions: readonly V[],
): Promise<readonly V[]> {
  let result = versions;
  for (const responsibility of responsibilities) {
    if (responsibility.register.name !== register.name || !viewer) continue;
    const holderIds = result.flatMap((version) => getRevivedHolderId(responsibility, version) ?? []);
    if (holderIds.length === 0) continue;
    const holders = await tx.find(users, { where: oneOf('id', holderIds), lock: 'shared' });
    const ineligible = holders.filter((user) => !isAssignable(user, responsibility.roles, today));
    result = result.map((version) => {
      const holderId = getRevivedHolderId(responsibility, version);
      if (!ineligible.some(({ id }) => id === holderId)) return version;
      return { ...version, after: { ...version.after, [responsibility.field]: viewer.id } };
    });
  }
  return result;
}
