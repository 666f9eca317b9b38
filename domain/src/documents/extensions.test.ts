import { ensureExtension } from './extensions';

test.each([
  ['Plan.PDF', 'application/pdf', 'Plan.PDF'],
  ['IMG_0042.jpeg', 'image/jpeg', 'IMG_0042.jpeg'],
  ['Scan', 'image/png', 'Scan.png'],
  ['Invoice.html', 'application/pdf', 'Invoice.html.pdf'],
  ['Plan.pdf.bat', 'application/pdf', 'Plan.pdf.bat.pdf'],
])('%s with %s content is named %s', (fileName, mimeType, expected) => {
  expect(ensureExtension(fileName, mimeType)).toBe(expected);
});

test('a name at the length limit is shortened between characters', () => {
  expect(ensureExtension('😀'.repeat(127), 'image/png')).toBe(`${'😀'.repeat(125)}.png`);
});
