import { redact, requirePermission, visible } from '@compliance/domain/records/access';
import type { Fields } from '@compliance/domain/records/fields';
import { and, is } from '@compliance/domain/records/filter';
import { createVersionConflict, forbidden, invalid, notFound } from '@compliance/domain/records/problem';
import type { Action, BaseRecord, Register } from '@compliance/domain/records/register';
import { isId } from '@compliance/domain/records/schemas';
import { endOfDay, type Instant, isDay, momentAt, parseInstant } from '@compliance/domain/time/dates';
import { seesRestricted, type Viewer } from '@compliance/domain/users/roles';
import type { Context, Reading } from '../context';
import type { QueryParams } from '../http/route';

export const asAtParam = { asAt: 'A date or an instant. Answers as things stood then. For managers and auditors.' };

/** Moves a reading to `?asAt=`, where a date means the end of that day. Who may see what stays as it is today. */
export function readingAsAt(ctx: Reading, given: QueryParams[string]): Reading {
  if (!given) return ctx;
  if (!seesRestricted(ctx.viewer)) throw forbidden();
  // An unescaped `+` in an offset arrives as a space.
  const text = String(given).replace(' ', '+');
  const at = isDay(text) ? endOfDay(text, ctx.timeZone) : parseInstant(text);
  if (!at) throw invalid('asAt', 'asAt must be a date, or a date and time with its time zone.');
  const moment = momentAt(at, ctx.timeZone);
  if (moment.today > ctx.today) throw invalid('asAt', 'asAt cannot be in the future.');
  return { ...ctx, ...(at < ctx.now && moment), asAt: at };
}

/** The record, if it exists for this viewer. */
export async function findVisible<R extends BaseRecord>(
  { tx, viewer, asAt }: Reading,
  register: Register<R>,
  id: string,
  lock = false,
): Promise<R | undefined> {
  if (!isId(id)) return undefined;
  const [record] = await tx.find(register, { where: and(is('id', id), visible(register, viewer)), asAt, lock });
  return record;
}

export async function load<R extends BaseRecord>(
  ctx: Reading,
  register: Register<R>,
  id: string,
  lock = false,
): Promise<R> {
  requirePermission(ctx.viewer, 'read', register);
  const record = await findVisible(ctx, register, id, lock);
  if (!record) throw notFound();
  return record;
}

export const conflict = (register: Register, viewer: Viewer | null, current: BaseRecord) =>
  createVersionConflict(viewer ? redact(register, viewer, current) : undefined);

/**
 * How a command starts: checks the permission, and locks the record if the viewer can see it. With
 * `seen`, the `updatedAt` that the caller saw, a newer record is a conflict before any rule is applied.
 */
export async function loadToChange<R extends BaseRecord, A extends string>(
  ctx: Context,
  register: Register<R, Fields, A>,
  id: string,
  { action = 'update', seen }: { action?: NoInfer<A> | Action; seen?: Instant } = {},
): Promise<R> {
  requirePermission(ctx.viewer, action, register);
  const record = await load(ctx, register, id, true);
  if (seen && seen !== record.updatedAt) throw conflict(register, ctx.viewer, record);
  if (record.deletedAt) throw invalid('id', `This ${register.noun.one} is deleted. Restore it before changing it.`);
  return record;
}
