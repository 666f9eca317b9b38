import { forbidden } from '@compliance/domain/records/problem';
import type { Role } from '@compliance/domain/users/roles';
import type { Context } from '../context';
import { asUrlHolder, signedUrl } from '../http/downloads';
import { type Exchange, type QueryParams, type Route, rawRoute, route } from '../http/route';

type Asked = Pick<Exchange<'/:id'>, 'params' | 'query'>;

export interface Offer {
  path: string;
  summary: string;
  roles: readonly Role[];
  query: Readonly<Record<string, string>>;
  /** Throws what `send` would, so that the app can say it before a download starts. */
  check(ctx: Context, asked: Asked): unknown;
  send(exchange: Exchange<'/:id'>): Promise<unknown>;
}

const queryString = (query: QueryParams) =>
  String(
    new URLSearchParams(
      Object.entries(query).flatMap(([name, given]) =>
        [given ?? []].flat().map((value): [string, string] => [name, value]),
      ),
    ),
  );

/**
 * The routes of a file that is made on request. A script fetches `path` with its token. A browser or share sheet
 * can send none, so the app asks `path/url` for a signed address under `/downloads`.
 */
export function offer({ check, send, summary, roles, query, ...given }: Offer): Route[] {
  const path = given.path as '/:id';
  return [
    rawRoute({ method: 'GET', path, summary, roles, query, handle: send }),
    route({
      method: 'GET',
      path: `${path}/url`,
      summary: `${summary}: get a signed address, good for five minutes`,
      roles,
      query,
      async handle(ctx, asked) {
        await check(ctx, asked);
        const address = [`/downloads${path.replace(':id', asked.params.id)}`, queryString(asked.query)];
        return { url: signedUrl(asked.services, ctx, address.filter(Boolean).join('?')) };
      },
    }),
    rawRoute({
      method: 'GET',
      path: `/downloads${path}` as '/:id',
      summary: `${summary}, from its signed address`,
      roles: 'anyone',
      query: { signature: `From GET ${path}/url.` },
      handle(exchange) {
        const { signature: _, ...asked } = exchange.query;
        const asUser: Exchange['asUser'] = (work) =>
          asUrlHolder(exchange, (ctx) => (roles.includes(ctx.viewer.role) ? work(ctx) : Promise.reject(forbidden())));
        return send({ ...exchange, query: asked, asUser });
      },
    }),
  ];
}
