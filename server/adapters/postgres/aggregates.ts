import type { Aggregate, Group } from '@compliance/domain/trends/metrics';
import type { AggregateQueries } from '../../src/ports/queries';
import { conditionOf, Values } from './conditions';
import { columnOf, namesOf } from './names';
import type { Run } from './session';

export const createAggregateQueries = (run: Run): AggregateQueries => ({
  aggregateByPeriod(collection, { where, dateField, durationStartField, periods }) {
    const values = new Values();
    const date = `t.${columnOf(collection, dateField)}`;
    // An imported date has no time of day, so a same-day duration can be negative.
    const medianHours = durationStartField
      ? `percentile_cont(0.5) WITHIN GROUP (
           ORDER BY greatest(0, date_part('epoch', ${date} - t.${columnOf(collection, durationStartField)}))) / 3600`
      : 'NULL';
    const statement = `
      SELECT aggregate.*
      FROM unnest(${values.add(periods.map(({ start }) => start))}::timestamptz[],
                  ${values.add(periods.map(({ end }) => end))}::timestamptz[])
           WITH ORDINALITY AS period (start_at, end_at, ordinal),
      LATERAL (
        SELECT count(*), ${medianHours} AS "medianHours" FROM ${namesOf(collection).table} t
        WHERE ${conditionOf(collection, where, values)} AND ${date} BETWEEN period.start_at AND period.end_at
      ) aggregate
      ORDER BY period.ordinal`;
    return run<Aggregate>(statement, values.list);
  },

  async countLargestGroups(collection, { where, dateField, groupFields, period, previousStart, limit }) {
    if (groupFields.length === 0) return {};
    const values = new Values();
    const date = `t.${columnOf(collection, dateField)}`;
    const groupColumns = groupFields.map((field) => columnOf(collection, field)).join(', ');
    const groupLists = groupFields.map(
      (field) => `to_json(array(
        SELECT to_json(field_group) FROM (
          SELECT ${columnOf(collection, field)} AS value,
                 sum(current_count) AS count,
                 sum(total_count - current_count) AS "previousCount"
          FROM combinations GROUP BY value
        ) field_group
        ORDER BY count DESC, "previousCount" DESC, value
        LIMIT ${Math.trunc(limit)}
      )) AS "${field}"`,
    );
    // The table is scanned once, for all of `groupFields`.
    const statement = `
      WITH combinations AS MATERIALIZED (
        SELECT ${groupColumns},
               count(*) AS total_count,
               count(*) FILTER (WHERE ${date} >= ${values.add(period.start)}) AS current_count
        FROM ${namesOf(collection).table} t
        WHERE ${conditionOf(collection, where, values)}
          AND ${date} BETWEEN ${values.add(previousStart)} AND ${values.add(period.end)}
        GROUP BY ${groupColumns}
      )
      SELECT ${groupLists.join(', ')}`;
    const [groupsByField = {}] = await run<Record<string, Group[]>>(statement, values.list);
    return groupsByField;
  },
});
