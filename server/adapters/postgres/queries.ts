import type { ChainHead } from '@compliance/domain/audit-log/chain';
import { eventActions } from '@compliance/domain/audit-log/entry';
import type { ChainLines, NumberedEntry, Queries } from '../../src/ports/queries';
import { createAggregateQueries } from './aggregates';
import { namesOf } from './names';
import type { Run } from './session';

/** For a row that spans several socket reads, pg allocates buffers of about four times its size. */
const chainLinesPerRow = 100;

export const namedQueries = (run: Run): Queries => ({
  ...createAggregateQueries(run),

  chainHead: async () => (await run<ChainHead>('SELECT seq, link FROM log_heads', []))[0],

  findNumberedEntries: (recordIds) =>
    run<NumberedEntry>(
      `SELECT at, entity, entity_id AS "entityId", action, body, salt, (SELECT seq FROM log_chain WHERE id = entry.id)
       FROM audit_log entry WHERE entity_id = ANY($1) AND action <> ALL($2)`,
      [recordIds, Object.keys(eventActions)],
    ),

  async readChainLines(afterSeq, limit) {
    const rows = await run<ChainLines>(
      `SELECT string_agg(seq || ' ' || digest || ' ' || link || E'\\n', '' ORDER BY seq) AS lines, max(seq) AS "lastSeq"
       FROM (SELECT seq, digest, link FROM log_chain WHERE seq > $1 ORDER BY seq LIMIT $2) links
       GROUP BY seq / ${chainLinesPerRow} ORDER BY "lastSeq"`,
      [afterSeq, limit],
    );
    const lastRow = rows.at(-1);
    return lastRow && { lines: rows.map(({ lines }) => lines).join(''), lastSeq: lastRow.lastSeq };
  },

  async searchWords(collection, ids) {
    const { table, searched } = namesOf(collection);
    const statement = `SELECT id, to_json(tsvector_to_array(words)) AS words FROM ${table} WHERE id = ANY($1)`;
    const rows = searched ? await run<{ id: string; words: string[] }>(statement, [ids]) : [];
    return new Map(rows.map(({ id, words }) => [id, words]));
  },
});
