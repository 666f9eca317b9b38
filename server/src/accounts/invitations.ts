import type { AcceptInviteInput } from '@compliance/domain/accounts/inputs';
import { is } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import { isManager } from '@compliance/domain/users/roles';
import { users } from '@compliance/domain/users/user';
import { updateConcernedHandlers } from '../concerns/handlers';
import { save } from '../records/save';
import type { Services } from '../services';
import type { Caller } from './caller';
import { asHolderOf, holderOf, withdrawCodes } from './codes';
import { hashNewPassword } from './password-strength';
import { keepPassword } from './passwords';
import type { Admission } from './refresh';
import { admit } from './sign-in';
import { trustAddress } from './throttle';

export async function acceptInvite(services: Services, input: AcceptInviteInput, caller: Caller): Promise<Admission> {
  const { email, name, organisationName } = await holderOf(services, 'invitation', input.code);
  if (email !== input.email) throw invalid('email', 'Enter the address that this invitation was sent to.');
  const passwordHash = await hashNewPassword(input.password, [input.name || name, email, organisationName]);

  const joined = await asHolderOf(services, 'invitation', input.code, async (work, user) => {
    await withdrawCodes(work, is('userId', user.id));
    await keepPassword(work, user.id, passwordHash);
    const saved = await save(work, users, user, { ...user, name: input.name || user.name, joinedAt: work.now });
    if (isManager(saved)) await updateConcernedHandlers(work);
    return saved;
  });
  await trustAddress(services, { email, address: caller.address });
  return admit(services, { orgId: joined.orgId, userId: joined.id, passwordHash }, caller);
}
