import { formatCount } from '@compliance/domain/records/wording';
import type { Block, TextStyle } from './blocks';
import { colours, washes } from './colours';
import { body, heightOf, keptTogether, type Pages, paper } from './pages';
import { drawFacts, drawTable } from './tables';

/** A top-level heading and the page that it fell on. */
export interface Chapter {
  title: string;
  page: number;
}

type Of<Kind> = Block & { kind: Kind };

const textStyle: TextStyle = { size: 9.5 };

const headings = {
  1: { style: { size: 20, bold: true }, above: 26, below: 8 },
  2: { style: { size: 13, bold: true, colour: 'accent' }, above: 16, below: 4 },
  3: { style: { size: 10, bold: true }, above: 6, below: 4 },
} as const;

/** Enough for a table's head and its first row, so that no heading is left at the foot of a page. */
const roomUnderHeading = keptTogether + 36;

function drawHeading(pages: Pages, { level, text }: Of<'heading'>, chapters: Chapter[]): void {
  const { style, above, below } = headings[level];
  const columns = [pages.column(text, style, { tag: `H${level}` })];
  pages.space(above);
  if (level < 3) pages.subject = undefined;
  pages.need(heightOf(columns) + roomUnderHeading * (level === 1 ? 2 : 1));
  if (level < 3) pages.subject = text;
  if (level === 1) {
    pages.doc?.addNamedDestination(`chapter-${chapters.length}`, 'XYZ', 0, pages.y - 12, 0);
    pages.doc?.outline.addItem(text);
    chapters.push({ title: text, page: pages.number });
  }
  pages.row(columns);
  pages.space(below);
}

function drawCover(pages: Pages, { above, title, below, foot }: Of<'cover'>): void {
  pages.start({ footed: false });
  pages.decorate((doc) => doc.rect(0, 0, 14, paper.height).fill(colours.accent));
  const line = (text: string | readonly string[], style: TextStyle, tag = 'P') => [
    pages.column(text, style, { x: body.x + 20, width: body.width - 20, tag }),
  ];
  pages.y = 210;
  pages.row(line(above, { size: 17, bold: true, colour: 'accent' }));
  pages.row(line(title, { size: 38, bold: true }, 'H1'));
  pages.row(line(below, { size: 15, colour: 'quiet' }));
  const small = line(foot, { size: 9, colour: 'quiet' });
  pages.y = Math.max(pages.y, body.y + body.height - heightOf(small, 12) - 1);
  pages.row(small, {
    padding: 12,
    behind: (doc, box) => doc.rect(box.x + 20, box.y, box.width - 20, 0.75).fill(colours.ink),
  });
  pages.close();
}

function drawContents(pages: Pages, chapters: readonly Chapter[]): void {
  pages.close();
  pages.row([pages.column('Contents', headings[1].style, { tag: 'H1' })]);
  pages.space(headings[1].below);
  for (const [index, { title, page }] of chapters.entries()) {
    const columns = [
      pages.column(title, { size: 11 }, { width: body.width - 50 }),
      pages.column(String(page), { size: 11, align: 'right' }),
    ];
    pages.row(columns, {
      padding: 6,
      behind(doc, { x, y, width, height }) {
        doc.rect(x, y + height, width, 0.5).fill(colours.rule);
        doc.goTo(x, y, width, height, `chapter-${index}`);
      },
    });
  }
  pages.close();
}

function drawFigures(pages: Pages, { figures }: Of<'figures'>): void {
  const width = body.width / Math.max(figures.length, 4);
  const place = (index: number) => ({ x: body.x + width * index, width: width - 12 });
  pages.need(70);
  pages.row(
    figures.map(({ value, colour }, index) => pages.column(value, { size: 22, bold: true, colour }, place(index))),
  );
  pages.row(figures.map(({ label }, index) => pages.column(label, { size: 8.5, colour: 'quiet' }, place(index))));
}

function drawBars(pages: Pages, { bars, outOf = 1 }: Of<'bars'>): void {
  const most = Math.max(outOf, ...bars.map(({ count }) => count));
  const [labelWidth, start] = [150, 205];
  for (const { label, count, colour = 'accent' } of bars) {
    const length = Math.max(1, ((body.width - start) * count) / most);
    const columns = [
      pages.column(label, { size: 9 }, { width: labelWidth }),
      pages.column(formatCount(count), { size: 9, bold: true, align: 'right' }, { x: body.x + labelWidth, width: 47 }),
    ];
    pages.row(columns, {
      padding: 1.5,
      behind: (doc, { x, y }) => count > 0 && doc.rect(x + start, y + 4.5, length, 7).fill(colours[colour]),
    });
  }
}

const plotHeight = 64;

/** Light enough to differ from the accent colour in a greyscale print. */
const dimmedColour = '#aeaaba';

/** Draws column by column, so that a screen reader gets each label and then its count. */
function drawColumns(pages: Pages, { columns }: Of<'columns'>): void {
  const maxCount = Math.max(1, ...columns.map(({ count }) => count));
  const width = body.width / columns.length;
  const lineHeight = 12;
  pages.need(plotHeight + lineHeight * 4);
  const axisY = pages.y + lineHeight + plotHeight;
  pages.decorate((doc) => doc.rect(body.x, axisY, body.width, 0.5).fill(colours.quiet));
  for (const [index, { label, count, isDimmed }] of columns.entries()) {
    const x = body.x + width * index;
    const fillColour = isDimmed ? dimmedColour : colours.accent;
    const height = (plotHeight * count) / maxCount;
    if (count > 0)
      pages.decorate((doc) => doc.rect(x + width * 0.2, axisY - height, width * 0.6, height).fill(fillColour));
    pages.y = axisY + 3;
    pages.row([pages.column(label, { size: 7.5, colour: 'quiet', align: 'centre' }, { x, width })]);
    pages.y = axisY - height - lineHeight;
    pages.row([pages.column(formatCount(count), { size: 8, bold: true, align: 'centre' }, { x, width })]);
  }
  pages.y = axisY + lineHeight * 2;
}

function drawNotice(pages: Pages, { tone, text }: Of<'notice'>): void {
  pages.row([pages.column(text, textStyle, { x: body.x + 13, width: body.width - 23 })], {
    padding: 7,
    behind(doc, { x, y, width, height }) {
      doc.rect(x, y, width, height).fill(washes[tone]);
      doc.rect(x, y, 3, height).fill(colours[tone]);
    },
  });
}

function drawDrawing(pages: Pages, { height, alt, draw }: Of<'drawing'>): void {
  pages.need(height);
  if (pages.doc) {
    const figure = pages.element('Figure', undefined, { alt });
    figure?.add(pages.doc.markStructureContent('Figure'));
    draw(pages.doc.save(), { ...body, y: pages.y, height });
    pages.doc.restore().endMarkedContent();
    figure?.end();
  }
  pages.y += height;
}

/** Lays the blocks out, pausing often. `known` are the chapters as an earlier pass found them. */
export function* layOut(pages: Pages, blocks: readonly Block[], known: readonly Chapter[]): Generator<void, Chapter[]> {
  const chapters: Chapter[] = [];
  for (const block of blocks) {
    if (block.kind === 'heading') drawHeading(pages, block, chapters);
    else if (block.kind === 'text') pages.row([pages.column(block.text, { ...textStyle, ...block.style })]);
    else if (block.kind === 'table') yield* drawTable(pages, block);
    else if (block.kind === 'facts') yield* drawFacts(pages, block.facts);
    else if (block.kind === 'notice') drawNotice(pages, block);
    else if (block.kind === 'figures') drawFigures(pages, block);
    else if (block.kind === 'bars') drawBars(pages, block);
    else if (block.kind === 'columns') drawColumns(pages, block);
    else if (block.kind === 'drawing') drawDrawing(pages, block);
    else if (block.kind === 'cover') drawCover(pages, block);
    else if (block.kind === 'contents') drawContents(pages, known);
    else pages.close();
    if (block.kind !== 'heading') pages.space(9);
    yield;
  }
  return chapters;
}
