import { constants, inflateRawSync } from 'node:zlib';
import { importLimits, limitMessages, type Sheet, type SheetRow } from '@compliance/domain/imports/import';
import { memoise } from '@compliance/domain/records/memoise';
import { Problem } from '@compliance/domain/records/problem';
import { type CellObject, CFB, type Range, read, SSF, type WorkBook, type WorkSheet } from '@e965/xlsx';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { isZip } from './file-signatures';
import { appendRow, createFormatError } from './sheet-rows';

const maxEntryCount = 2000;
const maxCachedNumberCount = 10_000;

/** Counts the rows that end in a value, which rejects an oversized sheet long before the parser could. */
function checkRowLimit(xml: Buffer): void {
  const rowEnd = '</c></row>';
  let rowCount = 0;
  for (let offset = xml.indexOf(rowEnd); offset >= 0; offset = xml.indexOf(rowEnd, offset + 1)) rowCount += 1;
  if (rowCount > importLimits.maxRowCount) throw new Problem(413, limitMessages.rowCount);
}

/**
 * Throws unless the content has the entry's `uncompressedSize`. It inflates in one call, because the archive's own
 * stream waits for the thread pool once for every 16 kB.
 */
async function readEntry(zip: ZipFile, entry: Entry): Promise<Buffer> {
  if (!entry.canDecodeFileData()) throw createFormatError();
  const stream = await zip.openReadStreamPromise(entry, { decodeFileData: false });
  const fileData = Buffer.concat(await stream.toArray());
  const bufferSize = entry.uncompressedSize + constants.Z_MIN_CHUNK;
  const isStored = entry.compressionMethod === 0 || fileData.length === 0;
  const content = isStored
    ? fileData
    : inflateRawSync(fileData, { chunkSize: bufferSize, maxOutputLength: bufferSize });
  if (content.length !== entry.uncompressedSize) throw createFormatError();
  return content;
}

/**
 * Returns the archive with its entries stored uncompressed. The workbook parser inflates without a bound, and
 * outside the worker's heap limit, so it is only given bytes whose size has been verified.
 */
async function inflateArchive(bytes: Buffer): Promise<Buffer> {
  const zip = await yauzl.fromBufferPromise(bytes, { validateEntrySizes: true });
  if (zip.entryCount > maxEntryCount) throw createFormatError();
  const archive = CFB.utils.cfb_new();
  let unpackedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    if (!/\.(xml|rels|bin)$/i.test(entry.fileName)) continue;
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > importLimits.maxUnpackedBytes) throw new Problem(413, limitMessages.unpackedSize);
    const content = await readEntry(zip, entry);
    checkRowLimit(content);
    CFB.utils.cfb_add(archive, entry.fileName, content, { unsafe: true });
  }
  return CFB.write(archive, { fileType: 'zip', type: 'buffer' });
}

async function parseWorkbook(bytes: Buffer): Promise<WorkBook> {
  try {
    const options = { dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false };
    return read(isZip(bytes) ? await inflateArchive(bytes) : bytes, options);
  } catch (error) {
    if (error instanceof Problem) throw error;
    if (!/password/i.test(String(error))) throw createFormatError();
    throw new Problem(415, 'This workbook has a password. Save a copy without one, and try again.');
  }
}

/** A format that shows a date cell unambiguously, and no more precisely than the sheet does. */
function getCanonicalFormat(serial: number, cellFormat: string, date1904: boolean): string {
  const codes = cellFormat.replace(/"[^"]*"|\[(?![hms]+\])[^\]]*\]|\\./gi, '').toLowerCase();
  const [hasDay, hasYear] = [codes.includes('d'), codes.includes('y')];
  if (serial < 1 || (!hasDay && !hasYear && serial > 1000)) return 'hh:mm:ss';
  // 9.30 typed into a time cell is 9.3 days, which the sheet shows as 7:12.
  if (!hasDay && !hasYear) return 'General';
  if (!hasDay && SSF.parse_date_code(serial, { date1904 })?.d === 1) return 'mmm-yyyy';
  if (!Number.isInteger(serial)) return 'yyyy-mm-dd hh:mm:ss';
  return hasYear ? 'yyyy-mm-dd' : 'd-mmm-yyyy';
}

function formatNumber(value: number, cellFormat: string, date1904: boolean): string {
  // Excel keeps 15 significant digits, so a longer number has lost some.
  if (Math.abs(value) >= 1e15) return value.toExponential().toUpperCase();
  const plain = String(Number(value.toPrecision(15)));
  if (cellFormat === 'General' || cellFormat === '@') return plain;
  const format = SSF.is_date(cellFormat) ? getCanonicalFormat(value, cellFormat, date1904) : cellFormat;
  try {
    return SSF.format(format, value, { date1904 }) || plain;
  } catch {
    // The formatter throws on format codes that it does not implement.
    return plain;
  }
}

function createCellFormatter(date1904: boolean): (cell: CellObject) => string {
  // Memoised, because `SSF` parses the format code on every call and a sheet repeats its dates.
  const getNumberFormatter = memoise((cellFormat) =>
    memoise((digits) => formatNumber(Number(digits), cellFormat, date1904), maxCachedNumberCount),
  );
  return ({ t: type, v: value, z: cellFormat = 'General' }) => {
    if (type === 'e') return '#VALUE!';
    if (type === 'b') return value ? 'TRUE' : 'FALSE';
    const text = String(value ?? '');
    return typeof value === 'number' ? getNumberFormatter(String(cellFormat))(text) : text;
  };
}

/** Copies each vertically merged value into the other non-blank rows of its range. Returns the filled columns by row. */
function fillMergedCells(grid: string[][], merges: readonly Range[]): Map<number, number[]> {
  const filledColumns = new Map<number, number[]>();
  for (const { s: start, e: end } of merges) {
    const text = grid[start.r]?.[start.c];
    for (let rowIndex = start.r + 1; text && rowIndex <= Math.min(end.r, grid.length); rowIndex++) {
      const cells = grid[rowIndex];
      if (!cells?.some(Boolean) || cells[start.c]) continue;
      cells[start.c] = text;
      filledColumns.set(rowIndex, [...(filledColumns.get(rowIndex) ?? []), start.c]);
    }
  }
  return filledColumns;
}

function readRows(worksheet: WorkSheet, date1904: boolean): SheetRow[] {
  // Both dimensions are sparse arrays, whose holes `map` and `forEach` skip.
  const data: CellObject[][] = worksheet['!data'] ?? [];
  const formatCell = createCellFormatter(date1904);
  const grid = data.map((cells) => cells.map(formatCell));
  const mergedIndexes = fillMergedCells(grid, worksheet['!merges'] ?? []);
  const rows: SheetRow[] = [];
  grid.forEach((cells, index) => {
    appendRow(rows, index + 1, cells, mergedIndexes.get(index));
  });
  return rows;
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const { SheetNames: names, Sheets: worksheets, Workbook: properties } = await parseWorkbook(bytes);
  return names.map((name, index) => ({
    name: name.trim(),
    isHidden: Boolean(properties?.Sheets?.[index]?.Hidden),
    rows: readRows(worksheets[name] ?? {}, Boolean(properties?.WBProps?.date1904)),
  }));
}
