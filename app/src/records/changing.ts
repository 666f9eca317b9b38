import { may } from '@compliance/domain/records/access';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import type { Role } from '@compliance/domain/users/roles';
import { useSend, useSignedIn } from '../sync';
import { useAsAt } from './moment';

/** Whether to offer an action: the role allows it, the screen shows today, and the record is not deleted. */
export function useCan<A extends string>(
  register: { permissions: Readonly<Record<A, readonly Role[]>> },
  record?: Pick<BaseRecord, 'deletedAt'>,
) {
  const { user } = useSignedIn();
  const asAt = useAsAt();
  return (action: A) => !asAt && !record?.deletedAt && may(user, action, register);
}

/** Changes the version of the record that is on the screen: `change({ status: 'closed' })`. */
export function useChange<R extends BaseRecord>(
  { name }: Register<R>,
  { id, updatedAt }: Pick<BaseRecord, 'id' | 'updatedAt'>,
) {
  const send = useSend();
  return (changes: Partial<R> & Record<string, unknown>) =>
    send<R>('PATCH', `/${name}/${id}`, { ...changes, updatedAt });
}
