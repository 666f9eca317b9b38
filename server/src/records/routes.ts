import { redact, visible } from '@compliance/domain/records/access';
import { and, type Filter, not, notDeleted } from '@compliance/domain/records/filter';
import type { Input } from '@compliance/domain/records/input';
import { forbidden, Problem } from '@compliance/domain/records/problem';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import { type Role, seesRestricted } from '@compliance/domain/users/roles';
import type { Context, Reading } from '../context';
import { type QueryParams, type Route, route } from '../http/route';
import type { Services } from '../services';
import { setDeleted } from './commands';
import { extractChanges } from './extract-changes';
import { runOnce } from './idempotency';
import { describeListParams, listPage, readFlag } from './list';
import { asAtParam, load, readingAsAt } from './load';

/** A `command` may be rolled back and run again, so it must have no effect outside its transaction. */
interface Options<R, New, Changes> {
  create?: { body: Input<New>; command(ctx: Context, body: New, services: Services): Promise<R> };
  update?: {
    body: Input<Changes>;
    command(ctx: Context, id: string, body: Changes, services: Services): Promise<R>;
    /** Where some changes are open to more roles than `update` is. The command tells them apart. */
    roles?: readonly Role[];
    /** Fields that only the response to `POST` has, and that a client may send back. */
    ignoredFields?: readonly string[];
  };
  /** The register's own rules on deleting and restoring. They throw to refuse. */
  allowDelete?(record: R, ctx: Context): void | Promise<void>;
  allowRestore?(record: R, ctx: Context): void | Promise<void>;
  /** Adds what is worked out for each reader. With `fields=`, a list's records hold only those fields. */
  extend?(ctx: Reading, records: R[]): Promise<R[]> | R[];
}

type Present<R> = (ctx: Reading, records: R[]) => Promise<Partial<R>[]>;

/** The records that a list starts from: those that the viewer can see, and either the deleted ones or the rest. */
export function listedRecords({ viewer }: Reading, register: Register, deleted: QueryParams[string]): Filter {
  const onlyDeleted = readFlag('deleted', deleted);
  if (onlyDeleted && !seesRestricted(viewer)) throw forbidden();
  return and(visible(register, viewer), onlyDeleted ? not(notDeleted) : notDeleted);
}

function readRoutes<R extends BaseRecord>(register: Register<R>, present: Present<R>): Route[] {
  const { name, noun, permissions } = register;
  return [
    route({
      method: 'GET',
      path: `/${name}`,
      summary: `List ${noun.many}`,
      roles: permissions.read,
      query: { ...describeListParams(register), ...asAtParam, deleted: 'true lists the deleted records instead.' },
      answers: { page: register },
      async handle(ctx, { query: { asAt, deleted, ...params } }) {
        const reading = readingAsAt(ctx, asAt);
        const within = listedRecords(ctx, register, deleted);
        const page = await listPage(reading, register, params, within, register);
        return { ...page, items: await present(reading, page.items) };
      },
    }),
    route({
      method: 'GET',
      path: `/${name}/:id` as '/:id',
      summary: `Read one ${noun.one}`,
      roles: permissions.read,
      query: asAtParam,
      answers: { one: register },
      async handle(ctx, { params, query }) {
        const reading = readingAsAt(ctx, query.asAt);
        return (await present(reading, [await load(reading, register, params.id)]))[0];
      },
    }),
  ];
}

interface NestedListOptions<P, R> extends Pick<Options<R, never, never>, 'extend'> {
  segment: string;
  matchChildren(parent: P): Filter;
  defaultSort?: string;
}

/** `GET /parents/:id/segment`, which lists the records of `register` that belong to one parent. */
export function buildNestedListRoute<P extends BaseRecord, R extends BaseRecord>(
  parents: Register<P>,
  register: Register<R>,
  { segment, matchChildren, extend, defaultSort = register.defaultSort }: NestedListOptions<NoInfer<P>, NoInfer<R>>,
): Route {
  return route({
    method: 'GET',
    path: `/${parents.name}/:id/${segment}` as '/:id',
    summary: `List the ${segment} of one ${parents.noun.one}`,
    roles: register.permissions.read,
    query: { ...describeListParams(register), ...asAtParam },
    answers: { page: register },
    async handle(ctx, { params, query: { asAt, ...listParams } }) {
      const reading = readingAsAt(ctx, asAt);
      const parent = await load(reading, parents, params.id);
      const within = and(visible(register, ctx.viewer), notDeleted, matchChildren(parent));
      const page = await listPage(reading, register, listParams, within, { ...register, defaultSort });
      const records = extend ? await extend(reading, page.items) : page.items;
      return { ...page, items: records.map((record) => redact(register, ctx.viewer, record)) };
    },
  });
}

/** The routes that every register has. Its own commands do the creating and changing. */
export function registerRoutes<R extends BaseRecord, New, Changes>(
  register: Register<R>,
  { create, update, allowDelete, allowRestore, extend = (_, records) => records }: Options<NoInfer<R>, New, Changes>,
): Route[] {
  const { name, noun, permissions } = register;
  const path = `/${name}/:id` as '/:id';
  const answers = { one: register };
  const present: Present<R> = async (ctx, records) =>
    (await extend(ctx, records)).map((record) => redact(register, ctx.viewer, record));
  const answer = async (ctx: Context, record: Promise<R>) => (await present(ctx, [await record]))[0];
  const routes = readRoutes(register, present);

  if (create) {
    routes.push(
      route({
        method: 'POST',
        path: `/${name}`,
        summary: `Add one ${noun.one}`,
        roles: permissions.create,
        body: create.body,
        serverKept: Object.keys(register.fields).filter((field) => !(field in create.body.fields)),
        status: 201,
        isOptimistic: true,
        answers,
        handle(ctx, { body, request, services }) {
          const created = runOnce(ctx, request, register, () => create.command(ctx, body, services));
          return answer(ctx, created);
        },
      }),
    );
  }
  if (update) {
    routes.push(
      route({
        method: 'PATCH',
        path,
        summary: `Change one ${noun.one}`,
        roles: update.roles ?? permissions.update,
        body: update.body,
        serverKept: update.ignoredFields,
        isOptimistic: true,
        prepareBody: (ctx, rawBody, { id }) =>
          extractChanges(ctx.viewer, rawBody, {
            register,
            schema: update.body,
            loadCurrent: () => answer(ctx, load(ctx, register, id)),
          }),
        answers,
        handle: (ctx, { params, body, services }) => answer(ctx, update.command(ctx, params.id, body, services)),
      }),
    );
  }
  if (permissions.delete.length === 0) {
    return routes.concat(
      route({
        method: 'DELETE',
        path,
        summary: `Always refused: ${noun.many} are kept`,
        roles: permissions.update,
        async handle(ctx, { params }) {
          await load(ctx, register, params.id);
          throw new Problem(403, `This ${noun.one} is kept for audit and cannot be deleted.`);
        },
      }),
    );
  }
  return routes.concat(
    route({
      method: 'DELETE',
      path,
      summary: `Mark one ${noun.one} deleted`,
      roles: permissions.delete,
      answers,
      handle: (ctx, { params }) => answer(ctx, setDeleted(ctx, register, params.id, true, allowDelete)),
    }),
    route({
      method: 'POST',
      path: `${path}/restore`,
      summary: `Restore a deleted ${noun.one}`,
      roles: permissions.delete,
      answers,
      handle: (ctx, { params }) => answer(ctx, setDeleted(ctx, register, params.id, false, allowRestore)),
    }),
  );
}
