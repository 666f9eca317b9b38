import type { ChainHead } from '@compliance/domain/audit-log/chain';
import type { NumberedEntry, Queries } from '../../src/ports/queries';
import { createAggregateQueries } from './aggregates';
import { namesOf } from './names';
import type { Run } from './session';

export const namedQueries = (run: Run): Queries => ({
  ...createAggregateQueries(run),

  chainHead: async () => (await run<ChainHead>('SELECT seq, link FROM log_heads', []))[0],

  findNumberedEntries: (recordIds) =>
    run<NumberedEntry>(
      `SELECT at, entity, entity_id AS "entityId", action, body, salt, (SELECT seq FROM log_chain WHERE id = entry.id)
       FROM audit_log entry WHERE entity_id = ANY($1)`,
      [recordIds],
    ),

  async searchWords(collection, ids) {
    const { table, searched } = namesOf(collection);
    const statement = `SELECT id, to_json(tsvector_to_array(words)) AS words FROM ${table} WHERE id = ANY($1)`;
    const rows = searched ? await run<{ id: string; words: string[] }>(statement, [ids]) : [];
    return new Map(rows.map(({ id, words }) => [id, words]));
  },
});
