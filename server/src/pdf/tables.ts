import { type Block, type Box, type Cell, phrasesOf, type TextStyle } from './blocks';
import { colours } from './colours';
import { allocateColumnWidths } from './column-widths';
import { body, heightOf, keptTogether, type Pages } from './pages';

const cellStyle: TextStyle = { size: 8.5 };
const headStyle: TextStyle = { size: 8, bold: true, colour: 'quiet' };
const inset = 5;
const padding = 4;
const labelWidth = 135;

/** Twelve lines, enough for a worker's credentials. */
const maxUnsplitRowHeight = 160;

const ruleBelow = (doc: PDFKit.PDFDocument, { x, y, width, height }: Box) =>
  doc.rect(x, y + height - 0.25, width, 0.5).fill(colours.rule);

const panel = (doc: PDFKit.PDFDocument, { x, y, width, height }: Box) =>
  doc.rect(x, y, width, height).fill(colours.panel);

type ColumnLayout = { width: number } & Pick<TextStyle, 'align'>;

function layOutRow(
  pages: Pages,
  layout: readonly ColumnLayout[],
  cells: readonly Cell[],
  style: TextStyle,
  tags: string[],
) {
  let x = body.x;
  return layout.map(({ width, align }, index) => {
    const position = { x: x + inset, width: width - inset * 2, tag: tags[index] ?? tags.at(-1) };
    x += width;
    return pages.column(cells[index] ?? '', { ...style, align }, position);
  });
}

const findLongestWord = (cell: Cell, initialWord: string) =>
  phrasesOf(cell)
    .flatMap(({ text }) => text.split(/\s/))
    .reduce((longest, word) => (word.length > longest.length ? word : longest), initialWord);

type TableBlock = Block & { kind: 'table' };

/** Yields after each row, so that the caller can let other work run. */
function* measureColumnWidths(pages: Pages, { head, rows, columns }: TableBlock): Generator<void, number[]> {
  if (columns) {
    const totalFlex = columns.reduce((sum, { flex }) => sum + flex, 0);
    return columns.map(({ flex }) => (body.width * flex) / totalFlex);
  }
  const measureCell = (cell: Cell, style: TextStyle) =>
    pages.column(cell, style).lines.reduce((max, line) => Math.max(max, line.width), 0) + inset * 2 + 1;
  const cellWidths = head.map((): number[] => []);
  const longestWords = head.map(() => '');
  for (const row of rows) {
    for (const [index, cell] of row.entries()) {
      cellWidths[index]?.push(phrasesOf(cell).some(({ text }) => text) ? measureCell(cell, cellStyle) : 0);
      longestWords[index] = findLongestWord(cell, longestWords[index] ?? '');
    }
    yield;
  }
  const measurements = head.map((label, index) => ({
    minWidth: Math.max(
      measureCell(label.split(' '), headStyle),
      measureCell(label, headStyle) * 0.7,
      measureCell(longestWords[index] ?? '', cellStyle),
    ),
    cellWidths: cellWidths[index] ?? [],
  }));
  return allocateColumnWidths(measurements, body.width);
}

export function* drawTable(pages: Pages, block: TableBlock): Generator<void> {
  const { head, rows, columns } = block;
  const widths = yield* measureColumnWidths(pages, block);
  const layout = widths.map((width, index) => ({ width, align: columns?.[index]?.align }));
  const headColumns = layOutRow(pages, layout, head, headStyle, ['TH']);
  const first = layOutRow(pages, layout, rows[0] ?? [], cellStyle, ['TD']);
  pages.need(heightOf(headColumns, padding) + Math.min(heightOf(first, padding), keptTogether));

  const table = pages.element('Table');
  const drawHead = () => {
    const within = pages.element('TR', table);
    pages.row(headColumns, { padding, behind: panel, within });
    within?.end();
  };
  drawHead();
  for (const [index, row] of rows.entries()) {
    const within = pages.element('TR', table);
    pages.row(layOutRow(pages, layout, row, cellStyle, ['TD']), {
      padding,
      behind: ruleBelow,
      onNewPage: drawHead,
      // The first row stays with the head, below which only `keptTogether` is reserved.
      maxUnsplitHeight: index === 0 ? keptTogether : maxUnsplitRowHeight,
      within,
    });
    within?.end();
    yield;
  }
  table?.end();
}

export function* drawFacts(pages: Pages, facts: readonly (readonly [string, Cell])[]): Generator<void> {
  const table = pages.element('Table');
  for (const [text, value] of facts) {
    const cells = [{ text, colour: 'quiet' } as const, value];
    const within = pages.element('TR', table);
    const columns = layOutRow(pages, [{ width: labelWidth }, { width: body.width - labelWidth }], cells, { size: 9 }, [
      'TH',
      'TD',
    ]);
    pages.row(columns, { padding: 3, behind: ruleBelow, within });
    within?.end();
    yield;
  }
  table?.end();
}
