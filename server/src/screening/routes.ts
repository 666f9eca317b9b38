import { gridListing, screeningViewNames } from '@compliance/domain/screening/views';
import { overseers } from '@compliance/domain/users/roles';
import type { Feature } from '../feature';
import { route } from '../http/route';
import { describeListParams } from '../records/list';
import { asAtParam, readingAsAt } from '../records/load';
import { listScreening, summariseScreening } from './grid';

export const screeningFeature: Feature = {
  routes: [
    route({
      method: 'GET',
      path: '/screening',
      summary: "List one day's workers, each with their screening status and the state of each credential",
      roles: overseers,
      query: { ...describeListParams(gridListing), view: `One of ${screeningViewNames.join(', ')}.`, ...asAtParam },
      handle: (ctx, { query: { asAt, ...params } }) => listScreening(readingAsAt(ctx, asAt), params),
    }),
    route({
      method: 'GET',
      path: '/screening/summary',
      summary: "Count each view of one day's screening, and name the grid's columns",
      roles: overseers,
      query: asAtParam,
      handle: (ctx, { query }) => summariseScreening(readingAsAt(ctx, query.asAt)),
    }),
  ],
};
