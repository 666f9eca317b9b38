import type { Readable } from 'node:stream';
import { check, type Input } from '@compliance/domain/records/input';
import { forbidden } from '@compliance/domain/records/problem';
import type { Collection } from '@compliance/domain/records/register';
import type { Role } from '@compliance/domain/users/roles';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { asSignedIn, requireClaims } from '../accounts/authenticate';
import { runOptimisticTransaction } from '../accounts/optimistic-sign-in';
import type { Context } from '../context';
import type { Services } from '../services';
import { addJsonParser, requireStorable } from './guards';
import { narrowInput } from './narrow-input';

export type QueryParams = Readonly<Record<string, string | string[] | undefined>>;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer More}`
    ? Name | ParamNames<More>
    : Rest
  : never;

interface Description<Path extends string, Body> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: Path;
  summary: string;
  body?: Input<Body>;
  /** Fields that a body may carry but that the server works out itself, and so passes over. */
  serverKept?: readonly string[];
  /** Query parameters, each with its meaning. */
  query?: Readonly<Record<string, string>>;
  /** The status of a success, if not 200. */
  status?: number;
  answers?: { one: Collection } | { page: Collection };
}

interface Asked<Path> {
  params: Record<ParamNames<Path>, string>;
  query: QueryParams;
  services: Services;
}

/** A request in full, for a route that does more than one transaction's worth. */
export interface Exchange<Path = string, Body = unknown> extends Asked<Path> {
  request: FastifyRequest;
  reply: FastifyReply;
  /** Validates `rawBody`, by default the request's JSON body, and returns it in its stored form. */
  readBody(rawBody?: unknown): Body;
  /** The unread body of a route that `takesBytes`. */
  bytes: Readable;
  /** One transaction as the signed-in user, once their sign-in and role are checked. */
  asUser<T>(work: (ctx: Context) => Promise<T>): Promise<T>;
  /** The same for `work` that has no effect outside its transaction, and so may be run twice or discarded. */
  asUserOptimistically<T>(work: (ctx: Context) => Promise<T>): Promise<T>;
}

export interface Route<Path extends string = string, Body = unknown> extends Description<Path, Body> {
  /** `anyone` needs no access token. */
  roles: readonly Role[] | 'anyone';
  takesBytes?: boolean;
  handle(exchange: Exchange<Path, Body>): Promise<unknown>;
}

/** A route that opens its own transactions: it is public, streams, or does slow work between them. */
export const rawRoute = <Path extends string, Body = undefined>(definition: Route<Path, Body>) =>
  definition as unknown as Route;

/** The usual route, in one transaction. A failed sign-in takes precedence over a wrong role, and that over a bad body. */
export const route = <Path extends string, Body = undefined>(
  definition: Description<Path, Body> & {
    roles: readonly Role[];
    /** Runs through `asUserOptimistically`, as a GET always does. `handle` must have no effect outside the transaction. */
    isOptimistic?: boolean;
    /** Rewrites the JSON body before it is validated. */
    prepareBody?(ctx: Context, rawBody: unknown, params: Asked<Path>['params']): Promise<unknown>;
    handle(ctx: Context, asked: Asked<Path> & { body: Body; request: FastifyRequest }): Promise<unknown>;
  },
) =>
  rawRoute<Path, Body>({
    ...definition,
    handle: ({ asUser, asUserOptimistically, readBody, request, params, query, services }) => {
      const runAsUser = definition.method === 'GET' || definition.isOptimistic ? asUserOptimistically : asUser;
      return runAsUser(async (ctx) => {
        const rawBody = definition.prepareBody ? await definition.prepareBody(ctx, request.body, params) : request.body;
        return definition.handle(ctx, { request, params, query, services, body: readBody(rawBody) });
      });
    },
  });

function readBody({ body: schema, serverKept = [] }: Route, rawBody: unknown): unknown {
  if (!schema) return undefined;
  if (!rawBody || typeof rawBody !== 'object') return check(schema, rawBody ?? {});
  for (const name of serverKept) if (name in rawBody) Reflect.deleteProperty(rawBody, name);
  return check(narrowInput(schema, rawBody), rawBody);
}

function add(http: FastifyInstance, services: Services, definition: Route): void {
  const { method, path, roles, status = 200 } = definition;
  const guardByRole =
    <T>(work: (ctx: Context) => Promise<T>) =>
    async (ctx: Context) => {
      if (roles !== 'anyone' && !roles.includes(ctx.viewer.role)) throw forbidden();
      return work(ctx);
    };
  http.route({
    method,
    url: path,
    exposeHeadRoute: false,
    async handler(request, reply) {
      requireStorable(request.query);
      reply.code(status).header('cache-control', 'no-store');
      return definition.handle({
        request,
        reply,
        services,
        params: request.params as Record<string, string>,
        query: request.query as QueryParams,
        bytes: request.raw,
        readBody: (rawBody = request.body) => readBody(definition, rawBody),
        asUser: (work) => asSignedIn(services, requireClaims(request), guardByRole(work)),
        asUserOptimistically: (work) => runOptimisticTransaction(services, requireClaims(request), guardByRole(work)),
      });
    },
  });
}

export async function addRoutes(http: FastifyInstance, services: Services, routes: readonly Route[]): Promise<void> {
  addJsonParser(http);
  for (const definition of routes) if (!definition.takesBytes) add(http, services, definition);
  await http.register(async (unparsed) => {
    unparsed.removeAllContentTypeParsers();
    unparsed.addContentTypeParser('*', (_request, _payload, done) => done(null));
    for (const definition of routes) if (definition.takesBytes) add(unparsed, services, definition);
  });
}
