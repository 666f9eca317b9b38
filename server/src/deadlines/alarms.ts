import * as field from '@compliance/domain/records/fields';
import { is } from '@compliance/domain/records/filter';
import { defineTable, type Register, type RowOf } from '@compliance/domain/records/register';
import type { Instant } from '@compliance/domain/time/dates';
import type { Work } from '../context';

/**
 * When to look at a record again, to see whether it needs escalating. An alarm has its record's id. One index over
 * every organisation's alarms lets the scheduled job read only those that are due.
 */
export const alarms = defineTable('alarms', { register: field.text('Register'), at: field.instant('When') });

export type Alarm = RowOf<typeof alarms>;

/** When each organisation's next morning begins. A row has its organisation's id. */
export const mornings = defineTable('mornings', { at: field.instant('When') });

export const setAlarm = ({ tx }: Work, register: Register, id: string, at: Instant) =>
  tx.put(alarms, [{ id, orgId: tx.orgId, register: register.name, at }]);

export const clearAlarm = ({ tx }: Work, id: string) => tx.remove(alarms, is('id', id));
