import type { Directory } from '../../src/ports/directory';
import type { Run } from './session';

/** Each question is a function of the owner's, since the request role can see no organisation but the one it has set. */
export const postgresDirectory = (run: Run): Directory => ({
  organisationIds: async () => (await run<{ id: string }>('SELECT organisation_ids() AS id', [])).map(({ id }) => id),
});
