import * as field from '../records/fields';
import { changesInput, type InputOf, input, pick } from '../records/input';
import type { FieldProblem } from '../records/problem';
import { documents, fileTypes, maxFileBytes } from './document';

export const fileMessages = {
  tooLarge: 'File too large (max 20 MB).',
  empty: 'This file is empty.',
  wrongType: 'Files must be PDF, JPEG, PNG or DOCX.',
} as const;

export const isAllowedType = (mimeType: string): mimeType is keyof typeof fileTypes =>
  Object.hasOwn(fileTypes, mimeType);

/** Why a file cannot be stored, if it cannot. The app asks before it sends anything, and the server asks again. */
export function fileProblem({
  mimeType,
  sizeBytes,
}: {
  mimeType: string;
  sizeBytes: number;
}): FieldProblem | undefined {
  if (sizeBytes > maxFileBytes) return { field: 'sizeBytes', message: fileMessages.tooLarge };
  if (sizeBytes === 0) return { field: 'sizeBytes', message: fileMessages.empty };
  return isAllowedType(mimeType) ? undefined : { field: 'mimeType', message: fileMessages.wrongType };
}

export const documentInput = input({
  ...pick(documents.own, ['fileName', 'expiresAt', 'clientId']),
  mimeType: field.text('File type'),
  sizeBytes: field.integer('Size in bytes', { min: 0, max: Number.MAX_SAFE_INTEGER }),
});
export type DocumentInput = InputOf<typeof documentInput>;

export const documentChanges = changesInput(pick(documents.own, ['expiresAt']));
