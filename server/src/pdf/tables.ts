import type { Block, Box, Cell, TextStyle } from './blocks';
import { colours } from './colours';
import { body, heightOf, keptTogether, type Pages } from './pages';

const cellStyle: TextStyle = { size: 8.5 };
const headStyle: TextStyle = { size: 8, bold: true, colour: 'quiet' };
const inset = 5;
const padding = 4;
const labelWidth = 135;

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

/** Narrow columns get all that they want, and the wide ones share what is left. */
function shareOut(wanted: readonly number[]): number[] {
  const widths = [...wanted];
  let left = body.width;
  const narrowestFirst = [...wanted.entries()].sort(([, a], [, b]) => a - b);
  for (const [place, [index, want]] of narrowestFirst.entries()) {
    const width = Math.min(want, left / (wanted.length - place));
    widths[index] = width;
    left -= width;
  }
  return widths.map((width) => width + (left * width) / (body.width - left));
}

type TableBlock = Block & { kind: 'table' };

/** Yields after each row, so that the caller can let other work run. */
function* measureColumnWidths(pages: Pages, { head, rows, columns }: TableBlock): Generator<void, number[]> {
  if (columns) {
    const totalFlex = columns.reduce((sum, { flex }) => sum + flex, 0);
    return columns.map(({ flex }) => (body.width * flex) / totalFlex);
  }
  const measureCell = (cell: Cell, style: TextStyle) =>
    pages.column(cell, style).lines.reduce((max, line) => Math.max(max, line.width), 0) + inset * 2 + 1;
  const preferredWidths = head.map((label) =>
    Math.max(measureCell(label.split(' '), headStyle), measureCell(label, headStyle) * 0.7),
  );
  for (const row of rows) {
    for (const [index, cell] of row.entries()) {
      preferredWidths[index] = Math.max(preferredWidths[index] ?? 0, measureCell(cell, cellStyle));
    }
    yield;
  }
  return shareOut(preferredWidths);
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
  for (const row of rows) {
    const within = pages.element('TR', table);
    pages.row(layOutRow(pages, layout, row, cellStyle, ['TD']), {
      padding,
      behind: ruleBelow,
      onNewPage: drawHead,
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
