import type { Document } from '@compliance/domain/documents/document';
import { fileProblem } from '@compliance/domain/documents/inputs';
import { Problem } from '@compliance/domain/records/problem';
import { nanoid } from '@reduxjs/toolkit';
import type { FileFacts, PickedFile } from '../device';
import { hasStatus, unreachable } from './http';
import type { Session } from './session';

/** A file in the device's encrypted storage. */
export interface KeptFile extends FileFacts {
  keptId: string;
  /** Makes announcing it again answer the same document. */
  clientId: string;
}

export const noRoom = (what: string) =>
  new Problem(507, `This device has no room to save ${what}. Free some space and try again.`);

/** The server has judged what was sent, and would judge it the same way again. */
export const isRefusal = (error: unknown): error is Problem => hasStatus(error, 400, 403, 404, 409, 410, 413, 415, 422);

/** Checks a chosen file against the limits and copies it into its owner's storage, or throws a `Problem`. */
export async function keepFile(owner: string, file: PickedFile): Promise<KeptFile> {
  const { fileName, mimeType, sizeBytes } = file;
  const problem = fileProblem(file);
  if (problem) throw new Problem(400, problem.message);
  const keptId = await file.keep(owner).catch(() => Promise.reject(noRoom('the file')));
  return { fileName, mimeType, sizeBytes, keptId, clientId: nanoid() };
}

export async function announce(session: Session, owner: string, file: KeptFile): Promise<Document> {
  const { fileName, mimeType, sizeBytes, clientId } = file;
  const facts = { fileName, mimeType, sizeBytes, clientId };
  const document = await session.request<Document | null>(owner, 'POST', '/documents', facts);
  if (!document?.id || !document.storageKey) throw unreachable();
  return document;
}

/** Resolves only once the server has said that it holds this document's bytes. */
export async function sendBytes(
  session: Session,
  owner: string,
  { keptId, mimeType }: KeptFile,
  { id, storageKey }: Pick<Document, 'id' | 'storageKey'>,
  onProgress: (fraction: number) => void,
): Promise<Document> {
  const request = { method: 'PUT', path: `/files/${storageKey}`, keptId, mimeType, onProgress } as const;
  const document = await session.upload<Document | null>(owner, request);
  if (document?.id !== id || !document.uploadedAt) throw unreachable();
  return document;
}
