function computeMedian(values) {
  const sorted = values.toSorted((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return sorted.length > 0 ? (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2 : null;
}

/** The port `AggregateQueries`, over a `MemoryReader`. */
export const createAggregateQueries = (reader) => ({
  async aggregateByPeriod(collection, { where, dateField, durationStartField, periods }) {
    const getHours = (row) => Math.max(0, Date.parse(row[dateField]) - Date.parse(row[durationStartField])) / 3_600_000;
    const allRows = reader.select(collection, { where });
    return periods.map(({ start, end }) => {
      const rows = allRows.filter((row) => row[dateField] >= start && row[dateField] <= end);
      return { count: rows.length, medianHours: durationStartField ? computeMedian(rows.map(getHours)) : null };
    });
  },

  async countLargestGroups(collection, { where, dateField, groupFields, period, previousStart, limit }) {
    const rows = reader
      .select(collection, { where })
      .filter((row) => row[dateField] >= previousStart && row[dateField] <= period.end);
    function countGroups(field) {
      const groups = [...new Set(rows.map((row) => row[field]))].sort().map((value) => {
        const groupRows = rows.filter((row) => row[field] === value);
        const count = groupRows.filter((row) => row[dateField] >= period.start).length;
        return { value, count, previousCount: groupRows.length - count };
      });
      return groups.sort((a, b) => b.count - a.count || b.previousCount - a.previousCount).slice(0, limit);
    }
    return Object.fromEntries(groupFields.map((field) => [field, countGroups(field)]));
  },
});
