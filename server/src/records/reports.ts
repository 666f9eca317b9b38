import { sameValue } from '@compliance/domain/audit-log/canonical';
import { redact } from '@compliance/domain/records/access';
import { isExcluded, requireOwnConcernKept } from '@compliance/domain/records/concerns';
import { dismissalInput, dismissReport, reopeningInput } from '@compliance/domain/records/exceptions';
import { notFound } from '@compliance/domain/records/problem';
import type { Register } from '@compliance/domain/records/register';
import {
  type Author,
  type FollowUpInput,
  followUpInput,
  noteInput,
  type Report,
  type Reports,
} from '@compliance/domain/records/report';
import { saveConcerns } from '../concerns/handlers';
import type { Context } from '../context';
import { clearAlarm } from '../deadlines/alarms';
import { getReportHandler, loadOffice } from '../deadlines/handlers';
import { type Route, route } from '../http/route';
import { queueMail } from '../mail/mail';
import { runOnce } from './idempotency';
import { idFor, newId } from './ids';
import { loadToChange } from './load';
import { save, withReason } from './save';

const writtenNow = (ctx: Context) => ({ id: newId(), at: ctx.now, userId: ctx.viewer.id });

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
async function addNote<R extends Report>(ctx: Context, register: Reports<R>, id: string, text: string): Promise<R> {
  const before = await loadToChange(ctx, register, id);
  return saveAsManager<R>(ctx, register, before, { ...before, notes: [...before.notes, { ...writtenNow(ctx), text }] });
}

/**
 * How a reporter adds to a report that they can no longer edit. It is no investigation note. Sent again under its
 * `clientId`, it adds nothing.
 */
async function addFollowUp<R extends Report>(
  ctx: Context,
  register: Reports<R>,
  id: string,
  { text, documentIds = [], clientId }: FollowUpInput,
): Promise<R> {
  const before = await loadToChange(ctx, register, id, { action: 'followUp' });
  const followUp = { ...writtenNow(ctx), text, documentIds };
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

/** The routes that incidents and complaints have beyond those of every register. */
export function reportRoutes<R extends Report>(
  register: Reports<R>,
  reopen: (report: R, author: Author) => R,
): Route[] {
  const { name, noun, permissions } = register;
  const path = `/${name}/:id` as '/:id';
  const adding = { method: 'POST', status: 201, answers: { one: register } } as const;
  const exception = { method: 'POST', roles: permissions.update, answers: { one: register } } as const;
  async function applyTransition(ctx: Context, id: string, reason: string, transition: typeof reopen) {
    const before = await loadToChange(ctx, register, id);
    return saveAsManager<R>(ctx, register, before, transition(before, authorOf(ctx)), reason);
  }
  return [
    route({
      ...exception,
      path: `${path}/dismiss`,
      summary: `Close one ${noun.one} as a duplicate or spam, which leaves it out of statistics`,
      body: dismissalInput,
      handle: (ctx, { params, body }) =>
        applyTransition(ctx, params.id, body.reason, (report, author) => dismissReport(report, body.closedAs, author)),
    }),
    route({
      ...exception,
      path: `${path}/reopen`,
      summary: `Reopen one closed ${noun.one}`,
      body: reopeningInput,
      handle: (ctx, { params, body }) => applyTransition(ctx, params.id, body.reason, reopen),
    }),
    route({
      ...adding,
      path: `${path}/notes`,
      summary: `Add an investigation note to one ${noun.one}`,
      roles: permissions.update,
      body: noteInput,
      async handle(ctx, { params, body, request }) {
        const report = await runOnce<R>(ctx, request, register, () => addNote(ctx, register, params.id, body.text));
        return redact(register, ctx.viewer, report);
      },
    }),
    route({
      ...adding,
      path: `${path}/follow-ups`,
      summary: `Add a follow-up to one ${noun.one}`,
      roles: permissions.followUp,
      body: followUpInput,
      handle: async (ctx, { params, body }) =>
        redact(register, ctx.viewer, await addFollowUp(ctx, register, params.id, body)),
    }),
  ];
}
