import { type Filter, is, nothing } from '../records/filter';
import type { Day } from '../time/dates';
import { personnel, type Viewer } from '../users/roles';

export const audiences = { everyone: 'Everyone', positions: 'Some positions', nobody: 'Nobody' } as const;

/** The policies that this viewer must read. */
export function meantFor(viewer: Viewer, _today: Day): Filter {
  return personnel.includes(viewer.role) ? is('audience', 'everyone') : nothing;
}
