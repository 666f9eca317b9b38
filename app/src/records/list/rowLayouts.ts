export type Rows = readonly { id: string }[];

export type RowLayouts = ReturnType<typeof createRowLayouts>;

/** The positions of a list's rows, from their measured heights. An unmeasured row counts as `estimatedHeight`. */
export function createRowLayouts(estimatedHeight: number, estimatedHeaderHeight = 0) {
  const heightsById = new Map<string, number>();
  let headerHeight = estimatedHeaderHeight;
  let cache: { rows: Rows; offsets: number[] } | undefined;

  /** Returns the offset of each row's top, followed by the offset of the last row's bottom. */
  function getOffsets(rows: Rows): number[] {
    if (cache?.rows === rows) return cache.offsets;
    let offset = headerHeight;
    const offsets = [offset];
    for (const { id } of rows) {
      offset += heightsById.get(id) ?? estimatedHeight;
      offsets.push(offset);
    }
    cache = { rows, offsets };
    return offsets;
  }

  /** Returns the number of rows whose top is at or above `offset`. */
  function countRowsUntil(rows: Rows, offset: number): number {
    const offsets = getOffsets(rows);
    let [low, high] = [0, rows.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((offsets[middle] as number) > offset) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  return {
    setHeaderHeight(height: number): void {
      headerHeight = height;
      cache = undefined;
    },

    setRowHeight(rows: Rows, index: number, height: number): void {
      const row = rows[index];
      if (!row) return;
      const offsets = getOffsets(rows);
      const change = height - (heightsById.get(row.id) ?? estimatedHeight);
      if (change === 0) return;
      heightsById.set(row.id, height);
      for (let below = index + 1; below < offsets.length; below++) (offsets[below] as number) += change;
    },

    /** Returns the offset of the top of the row at `index`. At `rows.length`, that is the bottom of the last row. */
    getOffset: (rows: Rows, index: number) => getOffsets(rows)[index] ?? 0,

    /** Returns the rows between the offsets `top` and `bottom`, or the last row if all are above. `end` is exclusive. */
    findRange: (rows: Rows, top: number, bottom: number) => ({
      start: Math.max(0, countRowsUntil(rows, top) - 1),
      end: countRowsUntil(rows, bottom),
    }),
  };
}
