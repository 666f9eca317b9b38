import * as field from '../records/fields';
import { defineRegister, type RowOf } from '../records/register';
import { everyone, managers, personnel } from '../users/roles';
import { documentsVisibleTo } from './visibility';

export const maxFileBytes = 20 * 1024 * 1024;
export const maxFileNameLength = 255;

/** How long an upload that no record references is kept. It can be in an unsent draft. */
export const unusedUploadRetentionDays = 180;

export const fileTypes = {
  'application/pdf': 'PDF',
  'image/jpeg': 'JPEG',
  'image/png': 'PNG',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document': 'DOCX',
} as const;

export const documents = defineRegister(
  {
    fileName: field.text('File name', { max: maxFileNameLength, search: true, sort: true }),
    mimeType: field.choice('File type', fileTypes),
    sizeBytes: field.integer('Size in bytes', { min: 1, max: maxFileBytes }),
    storageKey: field.id('Storage key', { internal: true }),
    uploadedBy: field.user('Uploaded by'),
    /** Null while the file is announced and its bytes are awaited. */
    uploadedAt: field.optional(field.instant('Uploaded')),
    sha256: field.optional(field.text('SHA-256')),
    expiresAt: field.optional(field.date('Expiry date')),
    /** Chosen by the uploader's device, so that announcing a file again makes no second document. */
    clientId: field.optional(field.text('Client id', { max: 100, internal: true })),
  },
  {
    name: 'documents',
    noun: { one: 'document', many: 'documents' },
    permissions: { read: everyone, create: personnel, update: managers, delete: [] },
    visibleTo: documentsVisibleTo,
    defaultSort: '-createdAt',
    titleOf: (document) => document.fileName,
  },
);

export type Document = RowOf<typeof documents>;
