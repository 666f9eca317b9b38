import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { deriveKey } from './signer';

// Secrets that the server must read again are stored as `1.nonce.text.tag`: format 1 is AES-256-GCM in
// base64url. Each is bound to its row's id, so that it cannot be moved to another row.

const format = '1';
const algorithm = 'aes-256-gcm';
const keyFrom = (secretKey: string) => deriveKey(secretKey, 'sealing');

export function seal(secretKey: string, rowId: string, secret: string): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(algorithm, keyFrom(secretKey), nonce).setAAD(Buffer.from(rowId));
  const text = Buffer.concat([cipher.update(secret), cipher.final()]);
  return [format, ...[nonce, text, cipher.getAuthTag()].map((part) => part.toString('base64url'))].join('.');
}

/** Throws if it was sealed under another key or for another row. */
export function unseal(secretKey: string, rowId: string, sealed: string): string {
  const part = (index: number) => Buffer.from(sealed.split('.')[index] ?? '', 'base64url');
  const decipher = createDecipheriv(algorithm, keyFrom(secretKey), part(1), { authTagLength: 16 });
  decipher.setAAD(Buffer.from(rowId)).setAuthTag(part(3));
  return Buffer.concat([decipher.update(part(2)), decipher.final()]).toString();
}
