import type { Page } from '@compliance/domain/records/listing';
import { isManager } from '@compliance/domain/users/roles';
import type { Person } from '@compliance/domain/users/user';
import type { Shelf } from '../shelf';

/** Outside `savedPrefix`, so that a report written after the sign-in has ended can still name a manager. */
const storageKey = 'managers';

export const saveManagers = (shelf: Shelf, userId: string, people: Page<Person>) =>
  shelf.write(userId, storageKey, people.items.filter(isManager));

export const readManagers = async (shelf: Shelf, userId: string) =>
  (await shelf.read<Person[]>(userId, storageKey).catch(() => null)) ?? [];
