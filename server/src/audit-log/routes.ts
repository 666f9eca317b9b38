import { sealedLog, unseal } from '@compliance/domain/audit-log/chain';
import { auditLog } from '@compliance/domain/audit-log/entry';
import { entriesVisibleTo } from '@compliance/domain/audit-log/visibility';
import { overseers } from '@compliance/domain/users/roles';
import type { Feature } from '../feature';
import { route } from '../http/route';
import { describeListParams, listPage } from '../records/list';

const { body: _body, salt: _salt, ...filterable } = sealedLog.fields;
const listing = { ...auditLog, fields: filterable };

export const auditLogFeature: Feature = {
  routes: [
    route({
      method: 'GET',
      path: '/audit-log',
      summary: 'List log entries, newest first',
      roles: overseers,
      query: describeListParams(listing),
      answers: { page: auditLog },
      async handle(ctx, { query: { fields: _, ...params } }) {
        const page = await listPage(ctx, sealedLog, params, entriesVisibleTo(ctx.viewer), listing);
        return { ...page, items: page.items.map(unseal) };
      },
    }),
  ],
};
