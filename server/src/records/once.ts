import { and, is } from '@compliance/domain/records/filter';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import type { Context } from '../context';

/**
 * The record that this author's device has already made under `clientId`, if any. Holds the id until the
 * transaction ends, so that two copies of one request cannot both find nothing.
 */
export async function alreadySent<R extends BaseRecord & { clientId: string | null }>(
  { tx, viewer }: Context,
  register: Register<R>,
  authorField: keyof R & string,
  clientId: string | null | undefined,
): Promise<R | undefined> {
  if (!clientId) return undefined;
  const [, [record]] = await Promise.all([
    tx.lock(`${register.name}/${viewer.id}/${clientId}`),
    tx.find(register, { where: and(is(authorField, viewer.id), is('clientId', clientId)) }),
  ]);
  return record;
}
