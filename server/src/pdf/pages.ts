import { type Box, type Cell, phrasesOf, type TextStyle } from './blocks';
import { colours } from './colours';
import type { Fonts } from './fonts';
import { type Line, linesOf } from './lines';

/** A4, in points. */
export const paper = { width: 595.28, height: 841.89 };
export const body: Box = { x: 52, y: 56, width: paper.width - 104, height: paper.height - 124 };

type Element = PDFKit.PDFStructureElement;

/** Lines of text in their place across the page. `tag` is what a screen reader takes them for. */
export interface Column {
  x: number;
  width: number;
  lines: Line[];
  tag: string;
}

export interface RowLook {
  padding?: number;
  /** Draws behind each part of the row: there is one for each page that it touches. */
  behind?(doc: PDFKit.PDFDocument, box: Box): void;
  /** Runs at the top of each new page that the row goes on to. */
  onNewPage?(): void;
  within?: Element;
  /** Replaces `keptTogether` for this row. */
  maxUnsplitHeight?: number;
}

const leading = 1.45;
const reordered = /[\u0900-\u0dff]/;

/** A row up to this tall moves whole to the next page. A taller one is split. */
export const keptTogether = 62;

const lineHeightOf = (columns: readonly Column[]) =>
  Math.max(...columns.map(({ lines }) => lines[0]?.style.size ?? 1)) * leading;

const lineCountOf = (columns: readonly Column[]) => Math.max(...columns.map(({ lines }) => lines.length));

export const heightOf = (columns: readonly Column[], padding = 0) =>
  lineCountOf(columns) * lineHeightOf(columns) + padding * 2;

/** Flows rows of text down one page after another. Without a `doc`, it only finds where everything would fall. */
export class Pages {
  number = 0;
  y = body.y;
  /** The heading under which text is being set. A page that it runs on to says so at the top. */
  subject?: string;
  private open = false;

  constructor(
    private readonly fonts: Fonts,
    private readonly footer: (pageNumber: number) => readonly [left: string, right: string] | undefined,
    readonly doc?: PDFKit.PDFDocument,
  ) {}

  get room(): number {
    return this.open ? body.y + body.height - this.y : 0;
  }

  /** Whatever comes next starts a page. */
  close(): void {
    this.open = false;
    this.subject = undefined;
  }

  start({ footed = true } = {}): void {
    this.doc?.addPage({ size: 'A4', margin: 0 });
    this.number += 1;
    this.y = body.y;
    this.open = true;
    const words = footed && this.footer(this.number);
    if (!words) return;
    const style = { size: 7.5, colour: 'quiet' } as const;
    this.decorate((doc) => {
      const top = paper.height - 46;
      if (this.subject) this.write(doc, this.column(`${this.subject}, continued`, style), 28);
      this.write(doc, this.column(words[0], style, { width: body.width - 90 }), top);
      this.write(doc, this.column(words[1], { ...style, align: 'right' }), top);
    });
  }

  /** Starts a page unless this much is left, and says whether it did. */
  need(height: number): boolean {
    const short = !this.open || (this.room < height && this.y > body.y);
    if (short) this.start();
    return short;
  }

  /** Leaves a gap, except at the top of a page. */
  space(height: number): void {
    if (this.y > body.y) this.y += height;
  }

  column(cell: Cell, style: TextStyle, { x = body.x, width = body.width, tag = 'P' } = {}): Column {
    const lines = phrasesOf(cell).flatMap(({ text, colour }) =>
      linesOf(this.fonts, text, colour ? { ...style, colour } : style, width),
    );
    return { x, width, tag, lines };
  }

  row(
    columns: readonly Column[],
    { padding = 0, behind, onNewPage, within, maxUnsplitHeight = keptTogether }: RowLook = {},
  ): void {
    const [lineHeight, count, whole] = [lineHeightOf(columns), lineCountOf(columns), heightOf(columns, padding)];
    if (this.need(whole > maxUnsplitHeight ? lineHeight * 3 + padding * 2 : whole)) onNewPage?.();
    const elements = columns.map(({ tag }) => this.element(tag, within));
    for (let done = 0; done < count;) {
      if (done > 0) {
        this.start();
        onNewPage?.();
      }
      const fitting = Math.min(count - done, Math.max(1, Math.floor((this.room - padding * 2 + 0.01) / lineHeight)));
      const height = fitting * lineHeight + padding * 2;
      if (behind) this.decorate((doc) => behind(doc, { ...body, y: this.y, height }));
      columns.forEach((column, index) => {
        const lines = column.lines.slice(done, done + fitting);
        if (!this.doc || lines.length === 0) return;
        elements[index]?.add(this.doc.markStructureContent(column.tag));
        this.write(this.doc, { ...column, lines }, this.y + padding, lineHeight);
        this.doc.endMarkedContent();
      });
      this.y += height;
      done += fitting;
    }
    for (const element of elements) element?.end();
  }

  /** A part of the document's structure, for screen readers. */
  element(tag: string, within?: Element, options?: { alt: string }): Element | undefined {
    const element = this.doc?.struct(tag, options);
    if (element && within) within.add(element);
    else if (element) this.doc?.addStructure(element);
    return element;
  }

  /** Draws what screen readers pass over. */
  decorate(draw: (doc: PDFKit.PDFDocument) => void): void {
    if (!this.doc) return;
    draw(this.doc.markContent('Artifact').save());
    this.doc.restore().endMarkedContent();
  }

  private write(doc: PDFKit.PDFDocument, column: Column, top: number, lineHeight = lineHeightOf([column])): void {
    column.lines.forEach(({ runs, width, style }, index) => {
      let x = column.x + (column.width - width) * { left: 0, centre: 0.5, right: 1 }[style.align ?? 'left'];
      const baseline = top + lineHeight * (index + 0.5) + style.size * 0.36;
      doc.fillColor(colours[style.colour ?? 'ink']);
      for (const run of runs) {
        // Indic scripts are drawn in another order than they are typed, so copying and searching need the text itself.
        const spelt = reordered.test(run.text);
        if (spelt) doc.markContent('Span', { actual: run.text });
        this.fonts.use(run.family, style).text(run.text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
        if (spelt) doc.endMarkedContent();
        x += run.width;
      }
    });
  }
}
