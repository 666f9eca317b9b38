import { complaints } from './complaints/complaint';
import { incidents } from './incidents/incident';
import type { Register } from './records/register';
import { tasks } from './tasks/task';

/** The registers that hold a provider's own records, in the order in which people meet them. */
export const modules: readonly Register[] = [incidents, complaints, tasks];
