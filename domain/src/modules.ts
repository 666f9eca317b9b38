import type { Register } from './records/register';
import { subjects } from './subjects';
import { tasks } from './tasks/task';

/** The registers that hold a provider's own records. */
export const modules: readonly Register[] = [...subjects, tasks];
