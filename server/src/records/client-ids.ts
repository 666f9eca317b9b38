import { and, is } from '@compliance/domain/records/filter';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import type { Context } from '../context';

/**
 * Returns the record that the viewer has already created with `clientId`, if any. Locks `clientId` until the
 * transaction ends, so that two copies of one request cannot both find nothing.
 */
export async function findByClientId<R extends BaseRecord & { clientId: string | null }>(
  { tx, viewer }: Context,
  register: Register<R>,
  authorField: keyof R & string,
  clientId: string | null | undefined,
): Promise<R | undefined> {
  if (!clientId) return undefined;
  const where = and(is(authorField, viewer.id), is('clientId', clientId));
  // A repeat is rare, and a count is cheaper than a query that describes every column.
  const [, matchCount] = await Promise.all([
    tx.lock(`${register.name}/${viewer.id}/${clientId}`),
    tx.count(register, { where }),
  ]);
  if (matchCount === 0) return undefined;
  const [record] = await tx.find(register, { where });
  return record;
}
