import { text } from 'node:stream/consumers';
import type { Exchange } from '../http/route';
import { limitBody } from '../http/uploads';

/** Fits the longest valid complaint at 9 bytes for each percent-encoded character, with room for an over-long one. */
export const maxFormBytes = 256 * 1024;

export type FormValues = Readonly<Record<string, string>>;

/** Reads the fields in `names` from a URL-encoded body. Normalises line endings and drops NUL, which cannot be stored. */
export async function readFormBody(
  exchange: Pick<Exchange, 'request' | 'bytes'>,
  names: readonly string[],
): Promise<FormValues> {
  const message = 'Your complaint is too long to send. Go back to the last page and make it shorter.';
  const params = new URLSearchParams(await text(limitBody(exchange, { maxBytes: maxFormBytes, message })));
  const readValue = (name: string) => (params.get(name) ?? '').replaceAll('\r\n', '\n').replaceAll('\0', '');
  return Object.fromEntries(names.map((name) => [name, readValue(name)]));
}
