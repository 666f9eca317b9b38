import { modules } from '../modules';
import { organisations } from '../organisation/organisation';
import { and, everything, type Filter, is, not, notDeleted, oneOf } from '../records/filter';
import type { Register } from '../records/register';
import type { Role } from './roles';

/** A field that names someone who must be able to act: a task's assignee, a risk's owner. */
export interface Responsibility {
  register: Register;
  field: string;
  label: string;
  roles: readonly Role[];
}

/** How many records of one kind a user answers for. */
export interface Holding extends Pick<Responsibility, 'field' | 'label' | 'roles'> {
  register: string;
  noun: Register['noun'];
  count: number;
}

export const responsibilities: readonly Responsibility[] = [...modules, organisations as Register].flatMap((register) =>
  Object.entries(register.own).flatMap(([field, declared]) =>
    declared.kind === 'user' && declared.roles ? { register, field, label: declared.label, roles: declared.roles } : [],
  ),
);

/** A record in one of these statuses is history, and keeps the user that it names. */
const finishedStatuses = ['done', 'closed'];

/** Matches the unfinished records that name `userId`, including deleted ones. */
export const matchUnfinishedRecords = ({ register, field }: Responsibility, userId: string): Filter =>
  and(is(field, userId), 'status' in register.own ? not(oneOf('status', finishedStatuses)) : everything);

export const matchHeldRecords = (responsibility: Responsibility, userId: string): Filter =>
  and(matchUnfinishedRecords(responsibility, userId), notDeleted);
