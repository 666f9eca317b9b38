import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { type PreviewRow, type RowPage, type RowView, rowViews } from '@compliance/domain/imports/import';

// A preview file is a sequence of independently deflated JSON arrays of rows, so that reading a page inflates only
// the batches that hold it.

const batchSize = 100;

/** Closes a batch of unusually long rows early. */
const maxBatchLength = 1_000_000;

export interface BatchIndex {
  start: number;
  end: number;
  viewCounts: Record<RowView, number>;
}

const mapViews = (getCount: (view: RowView) => number) =>
  Object.fromEntries(Object.keys(rowViews).map((view) => [view, getCount(view as RowView)])) as Record<RowView, number>;

export function createBatchWriter() {
  const chunks: Buffer[] = [];
  const batches: BatchIndex[] = [];
  let rows: PreviewRow[] = [];
  let textLength = 0;

  function flushBatch(): void {
    const chunk = deflateRawSync(JSON.stringify(rows), { level: 1 });
    const start = batches.at(-1)?.end ?? 0;
    chunks.push(chunk);
    batches.push({
      start,
      end: start + chunk.length,
      viewCounts: mapViews((view) => rows.filter(rowViews[view]).length),
    });
    rows = [];
    textLength = 0;
  }

  return {
    addRow(row: PreviewRow): void {
      rows.push(row);
      for (const text of row.cells) textLength += text.length;
      if (rows.length === batchSize || textLength > maxBatchLength) flushBatch();
    },
    closeFile(): { bytes: Uint8Array; batches: BatchIndex[] } {
      if (rows.length > 0) flushBatch();
      return { bytes: Buffer.concat(chunks), batches };
    },
  };
}

export const readBatch = (bytes: Uint8Array, { start, end }: BatchIndex): PreviewRow[] =>
  JSON.parse(inflateRawSync(bytes.subarray(start, end)).toString());

export const sumViewCounts = (batches: readonly BatchIndex[]) =>
  mapViews((view) => batches.reduce((sum, { viewCounts }) => sum + viewCounts[view], 0));

export interface PageRequest {
  view: RowView;
  offset: number;
  limit: number;
}

export function readRowPage(
  bytes: Uint8Array,
  batches: readonly BatchIndex[],
  { view, offset, limit }: PageRequest,
): RowPage {
  const rows: PreviewRow[] = [];
  const endOffset = offset + limit;
  let total = 0;
  for (const batch of batches) {
    const batchOffset = total;
    total += batch.viewCounts[view];
    if (total === batchOffset || total <= offset || batchOffset >= endOffset) continue;
    const matching = readBatch(bytes, batch).filter(rowViews[view]);
    rows.push(...matching.slice(Math.max(0, offset - batchOffset), endOffset - batchOffset));
  }
  return { rows, total, nextCursor: endOffset < total ? String(endOffset) : null };
}
