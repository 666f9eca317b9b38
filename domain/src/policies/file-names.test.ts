import fc from 'fast-check';
import { readFileName } from './file-names';
import { policies } from './policy';

test.each([
  ['Privacy Policy.pdf', 'Privacy Policy', 1],
  ['Privacy_Policy_v3_FINAL.docx', 'Privacy Policy', 3],
  ['incident-management-policy-v2.PDF', 'Incident management policy', 2],
  ['Decision-making policy (Version 4.0) - Copy (2).pdf', 'Decision-making policy', 4],
  ['POL-007 Medication - v5 - 2026.pdf', 'POL-007 Medication - 2026', 5],
  ['COVID-19 plan v2.1.docx', 'COVID-19 plan v2.1', 2],
  ['complaints-policy (1).pdf', 'Complaints policy', 1],
  ['complaints-policy - Copy.pdf', 'Complaints policy', 1],
  ['03. Conflict-of-interest-policy.pdf', '03. Conflict of interest policy', 1],
  ['WHS%20Policy.pdf', 'WHS Policy', 1],
  ['Final pay policy.pdf', 'Final pay policy', 1],
  ['HIV 2 care Nov 12.pdf', 'HIV 2 care Nov 12', 1],
  ['Chính sách bảo mật.pdf', 'Chính sách bảo mật', 1],
  ['v2.pdf', 'V2.pdf', 2],
])('%s', (fileName, title, version) => {
  expect(readFileName(fileName)).toEqual({ title, version });
});

test('any file name gives a title and a version that a policy can have', () => {
  const part = fc.oneof(
    fc.constantFrom(' ', '_', '-', 'v0', 'v12', '()', 'final', '.pdf', 'ß'),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(fc.array(part, { maxLength: 80, size: 'max' }), (parts) => {
      const { title, version } = readFileName(`${parts.join('')}.pdf`);
      expect(policies.own.title.getSchema().validateSync(title)).toBe(title);
      expect(title.isWellFormed()).toBe(true);
      expect(policies.own.version.getSchema().isValidSync(version)).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});
