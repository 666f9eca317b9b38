import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import { fileUrlOf, nameOnDisk, photoFacts } from './names';

test.each([
  ['image/jpg', 'Photo.jpg', 'image/jpeg'],
  ['image/heic', 'Photo.jpg', 'image/jpeg'],
  ['image/png', 'Photo.png', 'image/png'],
  ['image/gif', 'Photo.gif', 'image/gif'],
])('a photo reported as %s is attached as %s', (reported, fileName, mimeType) => {
  expect(photoFacts(reported, 0)).toEqual({ fileName, mimeType });
});

test('a downloaded document stays in its folder and keeps its ending, whatever its name', () => {
  const piece = fc.oneof(fc.constantFrom('../', '%', '#', '?', ' ', '報告', '🙂'), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(fc.array(piece, { minLength: 1, maxLength: 80, size: 'max' }), (pieces) => {
      const path = join('/cache/one', nameOnDisk(`${pieces.join('')}1.docx`));
      expect(dirname(path)).toBe('/cache/one');
      expect(path).toMatch(/\.docx$/);
      expect(Buffer.byteLength(basename(path))).toBeLessThanOrEqual(255);
      expect(fileURLToPath(fileUrlOf(path))).toBe(path);
    }),
    { seed: 4 },
  );
});
