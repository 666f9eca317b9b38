export interface RowLayout {
  index: number;
  offset: number;
  length: number;
}

type Rows = readonly { id: string }[];

export type RowLayouts = ReturnType<typeof createRowLayouts>;

/** The positions of a list's rows, from their measured heights. An unmeasured row counts as `estimatedHeight`. */
export function createRowLayouts(estimatedHeight: number) {
  const heightsById = new Map<string, number>();
  let headerHeight = 0;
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

  return {
    setHeaderHeight(height: number): void {
      headerHeight = height;
      cache = undefined;
    },

    setRowHeight(id: string, height: number): void {
      heightsById.set(id, height);
      cache = undefined;
    },

    getLayout(rows: Rows, index: number): RowLayout {
      const [offset = 0, nextOffset = offset] = getOffsets(rows).slice(index, index + 2);
      return { index, offset, length: nextOffset - offset };
    },

    /** Returns the index of the first row that ends below `scrollOffset`, or -1 if there is none. */
    findIndexAt: (rows: Rows, scrollOffset: number) =>
      getOffsets(rows)
        .slice(1)
        .findIndex((bottom) => bottom > scrollOffset),
  };
}
