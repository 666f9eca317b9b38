import type { Page } from '@compliance/domain/records/listing';
import { isManager } from '@compliance/domain/users/roles';
import type { Person } from '@compliance/domain/users/user';
import type { Shelf } from '../shelf';

/** Outside `savedPrefix`, so that a report written after the sign-in has ended can still name a manager. */
const storageKey = 'managers';

/** Writes only a change, because most screens read `/people` and this value shares its store with the queue. */
export async function saveManagers(shelf: Shelf, userId: string, people: Page<Person>): Promise<void> {
  const managers = people.items.filter(isManager);
  const storedManagers = await readManagers(shelf, userId);
  if (JSON.stringify(managers) !== JSON.stringify(storedManagers)) await shelf.write(userId, storageKey, managers);
}

export const readManagers = async (shelf: Shelf, userId: string) =>
  (await shelf.read<Person[]>(userId, storageKey).catch(() => null)) ?? [];
