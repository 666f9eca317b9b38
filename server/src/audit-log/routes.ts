import { sealedLog, unseal } from '@compliance/domain/audit-log/chain';
import { auditLog } from '@compliance/domain/audit-log/entry';
import { entriesVisibleTo } from '@compliance/domain/audit-log/visibility';
import { auditExports } from '@compliance/domain/exports/export';
import { choice } from '@compliance/domain/records/fields';
import { and, atMost, everything } from '@compliance/domain/records/filter';
import { acceptRegisterAliases } from '@compliance/domain/records/register-aliases';
import { registers } from '@compliance/domain/registers';
import { overseers } from '@compliance/domain/users/roles';
import type { Feature } from '../feature';
import { route } from '../http/route';
import { describeListParams, listPage } from '../records/list';
import { asAtParam, readingAsAt } from '../records/load';

const { body: _body, salt: _salt, ...filterable } = sealedLog.fields;
const entityNames = Object.fromEntries([...registers, auditExports].map(({ name }) => [name, name]));
// A choice, so that a misspelt `entity` is refused instead of matching no entries.
const entity = acceptRegisterAliases(registers, choice('entity', entityNames));
const listing = { ...auditLog, fields: { ...filterable, entity } };

export const auditLogFeature: Feature = {
  routes: [
    route({
      method: 'GET',
      path: '/audit-log',
      summary: 'List log entries, newest first',
      roles: overseers,
      query: { ...describeListParams(listing), ...asAtParam },
      answers: { page: auditLog },
      async handle(ctx, { query: { fields: _, asAt, ...params } }) {
        const reading = readingAsAt(ctx, asAt);
        const within = and(entriesVisibleTo(ctx.viewer), reading.asAt ? atMost('at', reading.asAt) : everything);
        const page = await listPage(ctx, sealedLog, params, within, listing);
        return { ...page, items: page.items.map(unseal) };
      },
    }),
  ],
};
