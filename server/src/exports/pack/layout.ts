import type { ChainHead } from '@compliance/domain/audit-log/chain';
import { type Document, fileTypes } from '@compliance/domain/documents/document';
import type { Instant } from '@compliance/domain/time/dates';
import { manifestPaths } from '../bag/manifest-paths';

// Where everything is in a pack. Auditors keep packs for years, and `verify` must read them all.

export const packFormat = 1;

export const paths = {
  index: 'index.html',
  ...manifestPaths,
  report: 'data/report.pdf',
  log: 'data/csv/audit-log.csv',
  fileIndex: 'data/csv/file-index.csv',
  about: 'data/proof/pack.json',
  entries: 'data/proof/entries.jsonl',
  chain: 'data/proof/chain.txt',
  csv: (name: string) => `data/csv/${name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}.csv`,
  page: (name: string) => `data/pages/${name}.html`,
};

/** What `paths.about` holds. */
export interface AboutPack {
  format: number;
  exportId: string;
  orgId: string;
  takenAt: Instant;
  /** The link before the first line of `paths.chain`. */
  chainAfter: ChainHead;
  chainHead: ChainHead;
}

/** A line of `paths.entries`. */
export interface ProvenEntry {
  seq: number | null;
  salt: string;
  entry: string;
}

const longestSlug = 48;

/**
 * Plain lower-case letters, because disks and ZIP tools disagree about everything else. The number keeps it unique
 * and off Windows' reserved names, and the ending comes from the file's content.
 */
export function filePath(number: number, { fileName, mimeType }: Pick<Document, 'fileName' | 'mimeType'>): string {
  const letters = fileName
    .replace(/\.\w{1,5}$/, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replaceAll('đ', 'd');
  const slug = letters
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, longestSlug)
    .replace(/^-|-$/g, '');
  return `data/files/${String(number).padStart(4, '0')}-${slug || 'file'}.${fileTypes[mimeType].toLowerCase()}`;
}
