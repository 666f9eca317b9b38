import { deletionRequests } from './deletion-requests/deletion-request';
import { documents } from './documents/document';
import { modules } from './modules';
import { organisations } from './organisation/organisation';
import { acknowledgements } from './policies/acknowledgement';
import type { Register } from './records/register';
import { users } from './users/user';

/** Everything that has history: the modules, and the registers that serve them. */
export const registers: readonly Register[] = [
  ...modules,
  acknowledgements,
  documents,
  users,
  deletionRequests,
  organisations,
];

export const registerNamed = (name: string) => registers.find((register) => register.name === name);
