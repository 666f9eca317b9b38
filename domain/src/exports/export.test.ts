import { packFileName, scopeFrom } from './export';

const id = '01a2faa9-e170-772e-a5b9-ab357fd5744b';
const wholeScope = scopeFrom({ from: '2026-07-01', to: '2027-06-30' });

test.each([
  [{}, 'audit-pack-2026-07-01-to-2027-06-30-d5744b.zip'],
  [{ standardIds: ['risk-management'] }, 'audit-pack-2026-07-01-to-2027-06-30-standards-d5744b.zip'],
  [{ recordIds: [id] }, 'audit-pack-2026-07-01-to-2027-06-30-sample-d5744b.zip'],
])('a pack narrowed by %j is named %s', (narrowing, expected) => {
  expect(packFileName({ id, ...wholeScope, ...narrowing })).toBe(expected);
});
