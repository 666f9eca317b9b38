import { type TrendTopic, trendTopics } from '@compliance/domain/trends/metrics';
import { overseers } from '@compliance/domain/users/roles';
import type { Feature } from '../feature';
import { rawRoute } from '../http/route';
import { loadTrends } from './trends';

export const dateRangeParams = {
  from: 'The first date. Defaults to the first of the month, 11 months ago.',
  to: 'The last date, inclusive. Defaults to today, and a later date is read as today.',
};

export const trendsFeature: Feature = {
  routes: (Object.keys(trendTopics) as TrendTopic[]).map((topic) =>
    rawRoute({
      method: 'GET',
      path: `/trends/${topic}`,
      summary: `Monthly statistics of ${topic} in a date range, with the totals of the preceding range`,
      roles: overseers,
      query: dateRangeParams,
      handle: ({ asUserOptimistically, query }) => loadTrends(asUserOptimistically, topic, query),
    }),
  ),
};
