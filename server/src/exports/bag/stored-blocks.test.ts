import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { inflateRawSync } from 'node:zlib';
import { encodeStoredBlocks } from './stored-blocks';

test.each([0, 1, 65_535, 65_536, 200_000])('zlib inflates two chunks of %i bytes', async (byteCount) => {
  const chunks = [randomBytes(byteCount), randomBytes(byteCount)];
  const expected = Buffer.concat(chunks);
  expect(inflateRawSync(await buffer(encodeStoredBlocks(chunks))).equals(expected)).toBe(true);
});
