import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { organisationName } from './accounts';
import type { ApiClient } from './api-client';

/** Uploads a one-page PDF and returns its document id. `title` must be Latin-1, which the built-in font covers. */
export async function uploadSamplePdf(uploader: ApiClient, title: string, expiresAt?: string): Promise<string> {
  const pdf = new PDFDocument({ size: 'A4' });
  pdf.fontSize(22).text(title).moveDown();
  pdf.fontSize(12).text(`A sample document of ${organisationName}, an invented provider.`).end();
  const bytes = await buffer(pdf);
  return uploader.uploadFile({ fileName: `${title}.pdf`, mimeType: 'application/pdf', bytes, expiresAt });
}
