import { wordPeriod } from '@compliance/domain/exports/export';
import { memoise } from '@compliance/domain/records/memoise';
import { formatCount } from '@compliance/domain/records/wording';
import escapeHtml from 'escape-html';
import { type Cell, type Content, heading, type Phrase, paragraph, phrasesOf, table } from '../../pdf/blocks';
import { colours, washes } from '../../pdf/colours';
import { freeBytes } from '../byte-ownership';
import { TextBuffer } from '../text-buffer';
import { paths } from './layout';
import type { Pack } from './pack';

// The pack's pages open from a folder on a locked-down computer: no script, no font and no request of any kind.

const styles = `
body{margin:0 auto;padding:0 24px 48px;max-width:1040px;font:1rem/1.5 "Segoe UI",system-ui,sans-serif;color:${colours.ink};background:#fff}
header{display:flex;flex-wrap:wrap;gap:4px 24px;justify-content:space-between;padding:16px 0;border-bottom:3px solid ${colours.accent};color:${colours.quiet}}
header a{font-weight:700}
h1{font-size:1.75rem;line-height:1.25;margin:28px 0 8px}
h2{font-size:1.25rem;margin:44px 0 8px;scroll-margin-top:16px}
h3{font-size:1rem;margin:24px 0 4px}
h2:target{background:#efeafc;box-shadow:0 0 0 8px #efeafc}
a{color:${colours.accent}}
a:focus-visible{outline:3px solid #ffd23f;box-shadow:0 0 0 5px ${colours.ink}}
p{max-width:75ch;margin:8px 0}
table{width:100%;margin:8px 0;border-collapse:collapse;font-size:.9rem;line-height:1.7}
th,td{padding:6px 10px;border-bottom:1px solid ${colours.rule};text-align:left;vertical-align:top}
th{color:${colours.quiet}}
thead th{background:${colours.panel}}
tbody th{width:24%;font-weight:400}
h1,h2,p,td{white-space:pre-line;overflow-wrap:break-word}
td{max-width:34em}
.notice{max-width:none;padding:12px 16px;border-left:4px solid}
${Object.entries(washes)
  .map(([tone, wash]) => `.notice.${tone}{background:${wash}}`)
  .join('')}
${Object.entries(colours)
  .map(([name, colour]) => `.${name}{color:${colour}}`)
  .join('')}`;

const maxCachedLabelCount = 1000;
const escapeLabel = memoise(escapeHtml, maxCachedLabelCount);

/** Several times faster than `items.map(render).join('')`, which copies the text at each level of nesting. */
function renderEach<T>(items: readonly T[], render: (item: T, index: number) => string): string {
  let html = '';
  for (let index = 0; index < items.length; index++) html += render(items[index] as T, index);
  return html;
}

/** `root` is the relative path from the page to the pack's root. */
function renderCell(cell: Cell, root: string): string {
  if (typeof cell === 'string') return escapeHtml(cell);
  if (!('text' in cell)) return renderEach(cell, (line, index) => (index > 0 ? '<br>' : '') + renderCell(line, root));
  const { text, href, colour } = cell;
  if (href) return `<a href="${escapeHtml(root + href)}">${escapeHtml(text)}</a>`;
  return colour ? `<span class="${colour}">${escapeHtml(text)}</span>` : escapeHtml(text);
}

function renderBlock(block: Content, root: string): string {
  const renderDataCell = (cell: Cell) => `<td>${renderCell(cell, root)}</td>`;
  switch (block.kind) {
    case 'heading':
      return `<h${block.level}${block.id ? ` id="${escapeHtml(block.id)}"` : ''}>${escapeHtml(block.text)}</h${block.level}>`;
    case 'text':
      return `<p>${renderCell(block.text, root)}</p>`;
    case 'notice':
      return `<p class="notice ${block.tone}">${escapeHtml(block.text)}</p>`;
    case 'facts':
      return `<table>${renderEach(block.facts, ([label, value]) => `<tr><th scope="row">${escapeLabel(label)}</th>${renderDataCell(value)}</tr>`)}</table>`;
    case 'table': {
      const head = renderEach(block.head, (label) => `<th scope="col">${escapeLabel(label)}</th>`);
      const rows = renderEach(block.rows, (row) => `<tr>${renderEach(row, renderDataCell)}</tr>`);
      return `<table><thead><tr>${head}</tr></thead>${rows}</table>`;
    }
  }
}

const getRelativeRoot = (pagePath: string) => '../'.repeat(pagePath.split('/').length - 1);

/** Appends the markup of `blocks`, with links that are relative to the page at `pagePath`. */
export function appendBlocks(html: TextBuffer, pagePath: string, blocks: readonly Content[]): void {
  const root = getRelativeRoot(pagePath);
  for (const block of blocks) html.append(`${renderBlock(block, root)}\n`);
}

/** `trailingHtml` is markup from `appendBlocks`, which follows `blocks` and is then freed. */
export function writePage(
  { bag, organisation, order }: Pack,
  path: string,
  title: string,
  blocks: readonly Content[],
  trailingHtml: Uint8Array = new Uint8Array(),
): Promise<void> {
  const root = getRelativeRoot(path);
  const html = new TextBuffer();
  html.append(`<!doctype html>
<html lang="en-AU">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(`${title} · ${organisation.name}`)}</title>
<style>${styles}</style>
<header><a href="${root}${paths.index}">Audit pack index</a><span>${escapeHtml(`${organisation.name} · ${wordPeriod(order)}`)}</span></header>
<main>
${renderBlock(heading(1, title), root)}
`);
  appendBlocks(html, path, blocks);
  const page = Buffer.concat([html.takeBytes(), trailingHtml, Buffer.from('</main>\n</html>\n')]);
  freeBytes(trailingHtml);
  return bag.addFile(path, page);
}

/** Links to the pages before and after one of several, and to the page above them. */
export function neighbours(above: Phrase, all: readonly string[], index: number): Content {
  const [before, after] = [all[index - 1], all[index + 1]];
  const links = [above, { text: 'Previous page', href: before }, { text: 'Next page', href: after }];
  return paragraph(links.filter(({ href }) => href));
}

const rowsToAPage = 1000;

const wordsIn = (cell: Cell = '') => phrasesOf(cell)[0]?.text ?? '';

/** A table of any length. Past what a browser shows at once, its page leads to further pages by their first and last rows. */
export function longTable(
  pack: Pack,
  { name, title, head, count }: { name: string; title: string; head: string[]; count: number },
) {
  const pagePaths = Array.from({ length: Math.ceil(count / rowsToAPage) }, (_, index) =>
    paths.page(`${name}-list-${index + 1}`),
  );
  const guide: Cell[][] = [];
  const waiting: Cell[][] = [];

  async function writeNext(): Promise<void> {
    const [index, rows] = [guide.length, waiting.splice(0, rowsToAPage)];
    const span = `${formatCount(index * rowsToAPage + 1)} to ${formatCount(index * rowsToAPage + rows.length)}`;
    const ends = [rows[0], rows.at(-1)].map(
      (row): Cell => [wordsIn(row?.[0]), { text: wordsIn(row?.[1]), colour: 'quiet' }],
    );
    guide.push([{ text: span, href: pagePaths[index] }, ...ends]);
    const way = neighbours({ text: title, href: paths.page(name) }, pagePaths, index);
    await writePage(pack, pagePaths[index] as string, `${title}, ${span}`, [way, table(head, rows)]);
  }

  return {
    async add(rows: readonly Cell[][]): Promise<void> {
      waiting.push(...rows);
      while (pagePaths.length > 1 && waiting.length >= rowsToAPage) await writeNext();
    },
    async close(introduction: readonly Content[]): Promise<void> {
      if (pagePaths.length > 1 && waiting.length > 0) await writeNext();
      const list = pagePaths.length > 1 ? table(['Page', 'First', 'Last'], guide) : table(head, waiting);
      await writePage(pack, paths.page(name), title, count > 0 ? [...introduction, list] : introduction);
    },
  };
}
