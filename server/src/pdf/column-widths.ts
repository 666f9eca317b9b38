export interface ColumnMeasurement {
  /** The width of the column's heading or longest word. */
  minWidth: number;
  /** The width of each cell without wrapping, or 0 if it is empty. */
  cellWidths: readonly number[];
}

/** A mostly filled column up to this wide, such as a date or a status, is not wrapped. */
const maxUnwrappedWidth = 75;

const sumWidths = (widths: readonly number[]) => widths.reduce((sum, width) => sum + width, 0);

/** Max-min fair allocation: small `requests` are met in full, and the rest share the remainder of `total` equally. */
function allocateFairly(requests: readonly number[], total: number): number[] {
  const shares = [...requests];
  let remaining = total;
  const smallestFirst = [...requests.entries()].sort(([, a], [, b]) => a - b);
  for (const [rank, [index, request]] of smallestFirst.entries()) {
    const share = Math.min(request, remaining / (requests.length - rank));
    shares[index] = share;
    remaining -= share;
  }
  return shares;
}

/** `typical` fits most cells on one line, and the widest on about two. `max` fits every cell on one. */
function getWidthRange({ minWidth, cellWidths }: ColumnMeasurement) {
  const sorted = [...cellWidths].sort((a, b) => a - b);
  const median = sorted[Math.floor(sorted.length / 2)] ?? 0;
  const max = Math.max(minWidth, sorted.at(-1) ?? 0);
  if (median > 0 && max <= maxUnwrappedWidth) return { typical: max, max };
  return { typical: Math.min(max, Math.max(minWidth, median * 1.1, max * 0.65)), max };
}

/** Every column gets its typical width before any gets room for its widest cell. The result sums to `tableWidth`. */
export function allocateColumnWidths(columns: readonly ColumnMeasurement[], tableWidth: number): number[] {
  const ranges = columns.map(getWidthRange);
  const typicalWidths = ranges.map(({ typical }) => typical);
  const shortfalls = ranges.map(({ typical, max }) => max - typical);
  const baseWidths = allocateFairly(typicalWidths, tableWidth);
  const extraWidths = allocateFairly(shortfalls, tableWidth - sumWidths(baseWidths));
  const widths = baseWidths.map((width, index) => width + (extraWidths[index] ?? 0));
  const scale = tableWidth / sumWidths(widths);
  return widths.map((width) => width * scale);
}
