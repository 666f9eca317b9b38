import { truncateText } from '../records/excerpt';
import { type Document, maxFileNameLength } from './document';

/** The first of each list is the usual one. */
const extensionsByType: Record<Document['mimeType'], readonly [string, ...string[]]> = {
  'application/pdf': ['.pdf'],
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document': ['.docx'],
};

/**
 * Appends the extension of `mimeType` unless `fileName` has it. A computer opens a download by its extension, and a
 * file can be both a valid PDF and a script.
 */
export function ensureExtension(fileName: string, mimeType: Document['mimeType']): string {
  const extensions = extensionsByType[mimeType];
  if (extensions.some((extension) => fileName.toLowerCase().endsWith(extension))) return fileName;
  const [extension] = extensions;
  return truncateText(fileName, maxFileNameLength - extension.length) + extension;
}
