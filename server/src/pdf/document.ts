import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import type { Instant } from '@compliance/domain/time/dates';
import PDFDocument from 'pdfkit';
import type { Block } from './blocks';
import { Fonts } from './fonts';
import { type Chapter, layOut } from './layout';
import { Pages } from './pages';

export interface About {
  title: string;
  author: string;
  madeAt: Instant;
  /** Goes beside the page number. Without it, pages have no footer. */
  footer?: string;
}

const turnMs = 8;

/** Contents with more chapters than this may take a second page, which moves all that follows. */
const chaptersOnOnePage = 16;

export async function writePdf({ title, author, madeAt, footer }: About, blocks: readonly Block[]): Promise<Buffer> {
  const doc = new PDFDocument({
    autoFirstPage: false,
    font: '',
    pdfVersion: '1.7',
    tagged: true,
    lang: 'en-AU',
    displayTitle: true,
    info: { Title: title, Author: author, Creator: 'NDIS Provider Compliance', CreationDate: new Date(madeAt) },
  });
  const bytes = buffer(doc);
  const fonts = new Fonts(doc);
  let found = { chapters: [] as Chapter[], pageCount: 0 };

  async function pass(drawOn?: PDFKit.PDFDocument) {
    const pages = new Pages(
      fonts,
      (page) => (footer ? [footer, `Page ${page} of ${found.pageCount}`] : undefined),
      drawOn,
    );
    const steps = layOut(pages, blocks, found.chapters);
    let turnEnds = performance.now() + turnMs;
    for (let step = steps.next(); ; step = steps.next()) {
      if (step.done) return { chapters: step.value, pageCount: pages.number };
      if (performance.now() > turnEnds) {
        await setImmediate();
        turnEnds = performance.now() + turnMs;
      }
    }
  }

  // Page numbers are found first, without drawing, so that no finished page has to be kept open for them.
  found = await pass();
  if (found.chapters.length > chaptersOnOnePage) found = await pass();
  await pass(doc);
  doc.end();
  return bytes;
}
