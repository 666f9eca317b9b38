import * as field from '../records/fields';
import { counted, formatBytes } from '../records/wording';
import { referencesInDiff, wordAction, wordActor, wordChanges, wordParticulars } from './wording';

const fields = {
  likelihood: field.integer('Likelihood', { min: 1, max: 5 }),
  status: field.choice('Status', { open: 'Open', not_met: 'Not met' }),
  ownerId: field.optional(field.user('Owner')),
  seenAt: field.optional(field.instant('Seen')),
  documentIds: field.list('Documents', field.document('Document')),
  checks: field.rows('Checks', { kind: field.text('Kind'), expiresAt: field.date('Expiry'), by: field.user('By') }),
  linkedId: field.optional(field.id('Linked record')),
  name: field.text('Name', { personal: true }),
  key: field.text('Key', { internal: true }),
};
const names = { u1: 'Mai Tran', u2: 'Sam Reid', d1: 'plan.pdf', d2: 'photo.jpg' };
const wording = { timeZone: 'Australia/Perth', nameOf: (id) => names[id] };
const check = { id: 'c1', kind: 'CPR', expiresAt: '2027-03-01' };

test.each([
  [{ likelihood: { from: 3, to: 4 } }, ['Likelihood 3 → 4']],
  [{ status: { from: 'open', to: 'not_met' } }, ['Status Open → Not met']],
  [{ ownerId: { from: 'u1', to: null } }, ['Owner Mai Tran → blank']],
  [{ ownerId: { from: null, to: 'unknown' } }, ['Owner: A user']],
  [{ seenAt: { from: null, to: '2027-01-31T16:15:00.000Z' } }, ['Seen: 1 Feb 2027, 12:15 am']],
  [{ documentIds: { from: ['d1'], to: ['d2'] } }, ['Documents: added photo.jpg', 'Documents: removed plan.pdf']],
  [{ checks: { rows: [{ id: 'c1', to: check }] } }, ['Checks: added (Kind: CPR; Expiry: 1 Mar 2027)']],
  [
    { checks: { rows: [{ id: 'c1', from: check, to: { ...check, expiresAt: '2028-03-01' } }] } },
    ['Checks (CPR): Expiry 1 Mar 2027 → 1 Mar 2028'],
  ],
  [
    { linkedId: { from: 'a', to: 'b' }, name: { changed: true }, key: { from: 'a', to: 'b' } },
    ['Linked record changed', 'Name changed'],
  ],
  [{ likelihood: { to: 2 }, ownerId: { to: null }, documentIds: { to: [] }, checks: { rows: [] } }, ['Likelihood: 2']],
])('%j reads as %j', (diff, lines) => {
  expect(wordChanges(fields, diff, wording)).toEqual(lines);
});

test('an entry says what happened, who did it and why', () => {
  expect(wordAction({ action: 'update', diff: { deletedAt: { from: 'x', to: null } } })).toBe('Restored');
  expect(wordAction({ action: 'delete', diff: { deletedAt: { from: null, to: 'x' } } })).toBe('Deleted');
  expect(wordActor({ userId: 'u2', source: 'user' }, wording)).toBe('Sam Reid');
  expect(wordActor({ userId: null, source: 'system' }, wording)).toBe('The system');
  expect(wordParticulars({ particulars: { reason: 'Wrong day', fileName: 'a.csv', note: '' } })).toEqual([
    'Reason: Wrong day',
    'File name: a.csv',
  ]);
});

test('a record that an import created is worded as imported', () => {
  expect(wordAction({ action: 'create', diff: {}, source: 'import' })).toBe('Imported');
});

test("an import's lines are worded as rows", () => {
  expect(wordParticulars({ particulars: { line: 2, otherLines: ['3', '5'] } })).toEqual(['Row: 2', 'Other rows: 3, 5']);
});

test('a diff names the ids on both of its sides, also inside child rows', () => {
  const diff = {
    documentIds: { from: ['d1'], to: ['d2'] },
    checks: { rows: [{ id: 'c1', to: { ...check, by: 'u1' } }] },
  };
  expect(referencesInDiff(fields, diff).map(({ id }) => id)).toEqual(['d1', 'd2', 'u1']);
});

test('counts and sizes are written for people', () => {
  const noun = { one: 'task', many: 'tasks' };
  expect([0, 1, 1234567].map((count) => counted(count, noun))).toEqual(['0 tasks', '1 task', '1,234,567 tasks']);
  expect([1, 1.5 * 1024 ** 2, 20 * 1024 ** 2 + 1, 4 * 1024 ** 3].map(formatBytes)).toEqual([
    '1 kB',
    '1.5 MB',
    '20.1 MB',
    '4 GB',
  ]);
});
