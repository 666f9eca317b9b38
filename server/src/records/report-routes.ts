import { redact } from '@compliance/domain/records/access';
import { dismissalInput, dismissReport, reopeningInput } from '@compliance/domain/records/exceptions';
import { followUpInput, noteInput, type Report, type Reports } from '@compliance/domain/records/report';
import { type Route, route } from '../http/route';
import { runOnce } from './idempotency';
import { addFollowUp, addNote, applyTransition, type Transition } from './reports';

/** The routes that incidents and complaints have beyond those of every register. */
export function buildReportRoutes<R extends Report>(register: Reports<R>, reopen: Transition<R>): Route[] {
  const { name, noun, permissions } = register;
  const path = `/${name}/:id` as '/:id';
  const adding = { method: 'POST', status: 201, answers: { one: register } } as const;
  const exception = { method: 'POST', roles: permissions.update, answers: { one: register } } as const;
  return [
    route({
      ...exception,
      path: `${path}/dismiss`,
      summary: `Close one ${noun.one} as a duplicate or spam, which leaves it out of statistics`,
      body: dismissalInput,
      handle(ctx, { params, body }) {
        const dismiss: Transition<R> = (report, author) => dismissReport(report, body.closedAs, author);
        return applyTransition(ctx, register, params.id, dismiss, body.reason);
      },
    }),
    route({
      ...exception,
      path: `${path}/reopen`,
      summary: `Reopen one closed ${noun.one}`,
      body: reopeningInput,
      handle: (ctx, { params, body }) => applyTransition(ctx, register, params.id, reopen, body.reason),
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
