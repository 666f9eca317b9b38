import type { ChainHead } from '@compliance/domain/audit-log/chain';

/** Named queries where SQL earns its place. They are PostgreSQL's alone, and are tested against the rules. */
export interface Queries {
  /** Where the organisation's log ends. */
  chainHead(): Promise<ChainHead | undefined>;
}
