import { complaints } from './complaints/complaint';
import { incidents } from './incidents/incident';
import { obligations } from './obligations/obligation';
import { policies } from './policies/policy';
import { positions } from './positions/position';
import type { Register } from './records/register';
import { risks } from './risks/risk';
import { tasks } from './tasks/task';
import { workers } from './workers/worker';

/** The registers that hold a provider's own records, in the order in which people meet them. */
export const modules: readonly Register[] = [
  obligations,
  policies,
  risks,
  incidents,
  complaints,
  workers,
  positions,
  tasks,
];
