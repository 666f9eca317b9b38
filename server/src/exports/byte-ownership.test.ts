import { freeBytes } from './byte-ownership';

test('freeBytes empties a buffer that owns its memory', () => {
  const bytes = Buffer.alloc(100_000);
  freeBytes(bytes);
  expect(bytes).toHaveLength(0);
});

test('freeBytes leaves the memory of a partial view intact', () => {
  const bytes = Buffer.alloc(100_000);
  freeBytes(bytes.subarray(1));
  expect(bytes).toHaveLength(100_000);
});
