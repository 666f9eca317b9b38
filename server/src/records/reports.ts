import { redact } from '@compliance/domain/records/access';
import type { Fields } from '@compliance/domain/records/fields';
import type { Register } from '@compliance/domain/records/register';
import { type FollowUpInput, followUpInput, noteInput, type Report } from '@compliance/domain/records/report';
import type { Context } from '../context';
import { type Route, route } from '../http/route';
import { newId } from './ids';
import { loadToChange } from './load';
import { save } from './save';

type Reports<R extends Report> = Register<R, Fields, 'followUp'>;

const writtenNow = (ctx: Context) => ({ id: newId(), at: ctx.now, userId: ctx.viewer.id });

/** Never conflicts, and a closed record still takes one. */
export async function addNote<R extends Report>(
  ctx: Context,
  register: Reports<R>,
  id: string,
  text: string,
): Promise<R> {
  const before = await loadToChange(ctx, register, id);
  return save<R>(ctx, register, before, { ...before, notes: [...before.notes, { ...writtenNow(ctx), text }] });
}

/** How a reporter adds to a report that they can no longer edit. It is no investigation note. */
export async function addFollowUp<R extends Report>(
  ctx: Context,
  register: Reports<R>,
  id: string,
  { text, documentIds = [] }: FollowUpInput,
): Promise<R> {
  const before = await loadToChange(ctx, register, id, { action: 'followUp' });
  const followUps = [...before.followUps, { ...writtenNow(ctx), text, documentIds }];
  return save<R>(ctx, register, before, { ...before, followUps });
}

/** The routes that incidents and complaints have beyond those of every register. */
export function reportRoutes<R extends Report>(register: Reports<R>): Route[] {
  const { name, noun, permissions } = register;
  const path = `/${name}/:id` as '/:id';
  const adding = { method: 'POST', status: 201, answers: { one: register } } as const;
  return [
    route({
      ...adding,
      path: `${path}/notes`,
      summary: `Add an investigation note to one ${noun.one}`,
      roles: permissions.update,
      body: noteInput,
      handle: async (ctx, { params, body }) =>
        redact(register, ctx.viewer, await addNote(ctx, register, params.id, body.text)),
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
