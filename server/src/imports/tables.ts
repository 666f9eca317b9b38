import { runFields } from '@compliance/domain/exports/run';
import { importLimits, type PreviewSummary } from '@compliance/domain/imports/import';
import type { ImportSettings } from '@compliance/domain/imports/settings';
import * as field from '@compliance/domain/records/fields';
import { defineTable, type RowOf } from '@compliance/domain/records/register';
import type { BatchIndex } from './batches';

/** An uploaded file and its current preview. The file store holds them under `id` and `previewId`. */
export const imports = defineTable('imports', {
  userId: field.user('Uploaded by'),
  register: field.text('Register'),
  fileName: field.text('File name', { max: 255 }),
  expiresAt: field.instant('Expires'),
  settings: field.json<ImportSettings>('Settings'),
  previewId: field.id('Preview'),
  summary: field.json<PreviewSummary>('Summary'),
  batches: field.json<BatchIndex[]>('Batches'),
  commitId: field.optional(field.id('Latest commit')),
  /** Set by the transaction that saves the records. */
  savedCount: field.optional(field.integer('Records saved', { min: 0, max: importLimits.maxRowCount })),
});

export type Import = RowOf<typeof imports>;

export const importCommits = defineTable('import-commits', {
  ...runFields,
  importId: field.id('Import'),
  failure: field.optional(field.longText('Failure')),
});

export type ImportCommit = RowOf<typeof importCommits>;
