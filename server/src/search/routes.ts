import { everyone } from '@compliance/domain/users/roles';
import type { Feature } from '../feature';
import { route } from '../http/route';
import { searchRecords } from './search';

export const searchFeature: Feature = {
  routes: [
    route({
      method: 'GET',
      path: '/search',
      summary: 'Search all that the caller may see: an exact reference first, then the newest five of each register',
      roles: everyone,
      query: { q: 'A reference, or words to find. Each must begin a word of the record.' },
      handle: (ctx, { query }) => searchRecords(ctx, [query.q ?? []].flat().join(' ')),
    }),
  ],
};
