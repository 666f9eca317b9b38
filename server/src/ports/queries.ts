import type { ChainHead } from '@compliance/domain/audit-log/chain';
import type { Collection } from '@compliance/domain/records/register';

/** Named queries where SQL earns its place. They are PostgreSQL's alone, and are tested against the rules. */
export interface Queries {
  /** Where the organisation's log ends. */
  chainHead(): Promise<ChainHead | undefined>;
  /** The words by which each of these rows is found, as they are stored. */
  searchWords(collection: Collection, ids: readonly string[]): Promise<Map<string, string[]>>;
}
