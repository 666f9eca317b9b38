import type { ChainHead } from '@compliance/domain/audit-log/chain';
import type { Queries } from '../../src/ports/queries';
import type { Run } from './session';

export const namedQueries = (run: Run): Queries => ({
  chainHead: async () => (await run<ChainHead>('SELECT seq, link FROM log_heads', []))[0],
});
