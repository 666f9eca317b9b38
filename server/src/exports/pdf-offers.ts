import { Readable } from 'node:stream';
import { createConcurrencyLimit } from '../http/concurrency-limit';
import { sendFile } from '../http/downloads';
import type { Exchange } from '../http/route';
import { type Offer, offer } from './offers';

/** A PDF holds its fonts and pages in memory, and a board report also uses one of the jobs' database connections. */
export const maxConcurrentPdfCount = 4;

const pdfLimit = createConcurrencyLimit(maxConcurrentPdfCount);

interface PdfOffer extends Omit<Offer, 'send'> {
  renderFile(exchange: Exchange<'/:id'>): Promise<{ fileName: string; pdf: Buffer }>;
}

/** Returns the routes of a PDF that is rendered on request. */
export const offerPdf = ({ check, renderFile, ...definition }: PdfOffer) =>
  offer({
    ...definition,
    async check(ctx, request) {
      await check(ctx, request);
      pdfLimit.requireCapacity();
    },
    async send(exchange) {
      const { fileName, pdf } = await pdfLimit.runOperation(() => renderFile(exchange));
      const file = { fileName, mimeType: 'application/pdf', sizeBytes: pdf.length, bytes: Readable.from([pdf]) };
      return sendFile(exchange.reply, file, 'attachment');
    },
  });
