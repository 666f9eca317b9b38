// What `renderPdf` sets. A document is a list of these, and says nothing of pages or fonts.

export type Tone = 'danger' | 'warning' | 'success' | 'info' | 'neutral';

export type Colour = Tone | 'ink' | 'quiet' | 'accent';

export interface TextStyle {
  /** In points. */
  size: number;
  bold?: boolean;
  colour?: Colour;
  align?: 'left' | 'centre' | 'right';
}

export interface Phrase {
  text: string;
  colour?: Colour;
  /** Followed in a web page. Paper has no use for it. */
  href?: string;
}

/** A list puts each of its members on a line of its own. */
export type Cell = string | Phrase | readonly (string | Phrase)[];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TableColumn {
  /** The column's share of the table's width, relative to the other columns. */
  flex: number;
  align?: TextStyle['align'];
}

/** What both a PDF and a web page can show. */
export type Content =
  /** Level 1 is listed in the contents. */
  | { kind: 'heading'; level: 1 | 2 | 3; text: string; id?: string }
  | { kind: 'text'; text: Cell; style?: Partial<TextStyle> }
  | { kind: 'notice'; tone: Tone; text: string }
  | { kind: 'facts'; facts: readonly (readonly [label: string, value: Cell])[] }
  /** Without `columns`, widths follow from the content. The head is repeated on each page. */
  | { kind: 'table'; head: readonly string[]; rows: readonly (readonly Cell[])[]; columns?: readonly TableColumn[] };

export type Block =
  | Content
  /** A page of its own, with no footer. */
  | { kind: 'cover'; above: string; title: string; below: string; foot: readonly string[] }
  | { kind: 'contents' }
  | { kind: 'newPage' }
  /** Large numbers, side by side. */
  | { kind: 'figures'; figures: readonly { label: Cell; value: string; colour?: Colour }[] }
  /** The full width stands for `outOf`, or else for the longest bar. */
  | { kind: 'bars'; outOf?: number; bars: readonly { label: string; count: number; colour?: Colour }[] }
  /** A column chart. Each column has its count above it and its label below. */
  | { kind: 'columns'; columns: readonly { label: Cell; count: number; isDimmed?: boolean }[] }
  /** Anything else, drawn with pdfkit inside the box. `alt` says what it shows. */
  | { kind: 'drawing'; height: number; alt: string; draw(doc: PDFKit.PDFDocument, box: Box): void };

export const phrasesOf = (cell: Cell): Phrase[] =>
  (typeof cell === 'string' || 'text' in cell ? [cell] : cell).map((part) =>
    typeof part === 'string' ? { text: part } : part,
  );

export const heading = (level: 1 | 2 | 3, text: string, id?: string): Content => ({ kind: 'heading', level, text, id });
export const paragraph = (text: Cell, style?: Partial<TextStyle>): Content => ({ kind: 'text', text, style });
export const aside = (text: string): Content => paragraph({ text, colour: 'quiet' });
export const notice = (tone: Tone, text: string): Content => ({ kind: 'notice', tone, text });
export const table = (
  head: readonly string[],
  rows: readonly (readonly Cell[])[],
  columns?: readonly TableColumn[],
): Content => ({
  kind: 'table',
  head,
  rows,
  columns,
});
export const facts = (list: readonly (readonly [string, Cell])[]): Content => ({ kind: 'facts', facts: list });
export const newPage: Block = { kind: 'newPage' };
