import { extractText } from 'unpdf';

/** The words on each page, as a PDF reader finds them. */
export const pagesOf = async (bytes) =>
  (await extractText(new Uint8Array(bytes))).text.map((page) => page.replace(/\s+/g, ' '));

export const textOf = async (bytes) => (await pagesOf(bytes)).join(' ');
