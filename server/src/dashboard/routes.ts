import { everyone } from '@compliance/domain/users/roles';
import type { Feature } from '../feature';
import { route } from '../http/route';
import { asAtParam, readingAsAt } from '../records/load';
import { loadDashboardCounts } from './counts';
import { keyDates } from './key-dates';
import { listOverdue } from './overdue';

export const dashboardFeature: Feature = {
  routes: [
    route({
      method: 'GET',
      path: '/dashboard',
      summary: 'The counts of what is overdue, open, rated high, expiring and expired',
      roles: everyone,
      query: asAtParam,
      handle: (ctx, { query }) => loadDashboardCounts(readingAsAt(ctx, query.asAt)),
    }),
    route({
      method: 'GET',
      path: '/dashboard/key-dates',
      summary: "The next 30 days' reviews, expiries and tasks, the registration's dates, and the overdue reviews",
      roles: everyone,
      async handle(ctx) {
        const [upcoming, overdue] = await Promise.all([keyDates(ctx), listOverdue(ctx)]);
        return { ...upcoming, overdue };
      },
    }),
  ],
};
