import type { Block } from './blocks';
import type { About } from './document';

/** An A4 PDF of the blocks. The libraries that make it are loaded with the first one. */
export const renderPdf = async (about: About, blocks: readonly Block[]): Promise<Buffer> =>
  (await import('./document')).writePdf(about, blocks);
