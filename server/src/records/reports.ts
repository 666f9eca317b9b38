import { sameValue } from '@compliance/domain/audit-log/canonical';
import { isExcluded, requireOwnConcernKept } from '@compliance/domain/records/concerns';
import { notFound } from '@compliance/domain/records/problem';
import type { Register } from '@compliance/domain/records/register';
import type { Author, FollowUpInput, Report, Reports } from '@compliance/domain/records/report';
import { saveConcerns } from '../concerns/handlers';
import type { Context } from '../context';
import { clearAlarm } from '../deadlines/alarms';
import { getReportHandler, loadOffice } from '../deadlines/handlers';
import { queueMail } from '../mail/mail';
import { idFor, newId } from './ids';
import { loadToChange } from './load';
import { save, withReason } from './save';

const createAuthoredRow = (ctx: Context) => ({ id: newId(), at: ctx.now, userId: ctx.viewer.id });

export const authorOf = ({ viewer, now }: Context): Author => ({ id: viewer.id, now, newId });

/** A manager's edit, review, note or step takes the report up, so that it no longer escalates. */
export async function saveAsManager<R extends Report>(
  ctx: Context,
  register: Register<R>,
  before: NoInfer<R>,
  after: NoInfer<R>,
  reason?: string,
): Promise<R> {
  // The viewer may have been excluded while this transaction waited for the row lock.
  if (isExcluded(before, ctx.viewer.id)) throw notFound();
  requireOwnConcernKept(before, after, ctx.viewer.id);
  const mayBeWaiting = before.steps.length === 0 && before.notes.length === 0;
  const [saved] = await Promise.all([
    sameValue(before.concernsUserIds, after.concernsUserIds)
      ? save<R>(ctx, register, before, after, withReason(reason))
      : saveConcerns<R>(ctx, register, before, after, reason),
    mayBeWaiting && clearAlarm(ctx, before.id),
  ]);
  return saved;
}

/** Never conflicts, and a closed record still takes one. */
export async function addNote<R extends Report>(
  ctx: Context,
  register: Reports<R>,
  id: string,
  text: string,
): Promise<R> {
  const before = await loadToChange(ctx, register, id);
  return saveAsManager<R>(ctx, register, before, {
    ...before,
    notes: [...before.notes, { ...createAuthoredRow(ctx), text }],
  });
}

/**
 * How a reporter adds to a report that they can no longer edit. It is no investigation note. Sent again under its
 * `clientId`, it adds nothing.
 */
export async function addFollowUp<R extends Report>(
  ctx: Context,
  register: Reports<R>,
  id: string,
  { text, documentIds = [], clientId }: FollowUpInput,
): Promise<R> {
  const before = await loadToChange(ctx, register, id, { action: 'followUp' });
  const followUp = { ...createAuthoredRow(ctx), text, documentIds };
  if (clientId) followUp.id = idFor(ctx.viewer.id, clientId);
  if (before.followUps.some((earlier) => earlier.id === followUp.id)) return before;
  await notifyHandlerOfFollowUp(ctx, register, before);
  return save<R>(ctx, register, before, { ...before, followUps: [...before.followUps, followUp] });
}

async function notifyHandlerOfFollowUp(ctx: Context, { name, noun }: Register, report: Report): Promise<void> {
  const handler = getReportHandler(await loadOffice(ctx), report);
  if (handler.id === ctx.viewer.id) return;
  await queueMail(ctx, {
    userId: handler.id,
    subject: `Follow-up added: ${report.reference}`,
    text: `A follow-up has been added to the ${noun.one} ${report.reference}.`,
    path: `/${name}/${report.id}`,
  });
}

/** Closes or reopens a report outside the order of its statuses. */
export type Transition<R> = (report: R, author: Author, ctx: Context) => R | Promise<R>;

export async function applyTransition<R extends Report>(
  ctx: Context,
  register: Reports<R>,
  id: string,
  transition: Transition<R>,
  reason: string,
): Promise<R> {
  const before = await loadToChange(ctx, register, id);
  return saveAsManager<R>(ctx, register, before, await transition(before, authorOf(ctx), ctx), reason);
}
