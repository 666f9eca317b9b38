import fc from 'fast-check';
import * as field from '../records/fields';
import { defineRegister } from '../records/register';
import { canonicalJson } from './canonical';
import { applyDiff, diffOf } from './diff';

const register = defineRegister(
  {
    title: field.optional(field.text('Title')),
    tags: field.list('Tags', field.text('Tag')),
    notes: field.rows('Notes', { text: field.text('Text') }),
  },
  { name: 'things' },
);

const words = fc.constantFrom('a', 'b', 'c', 'd');
const versions = fc.record({
  title: fc.option(words),
  tags: fc.array(words, { maxLength: 3 }),
  notes: fc.uniqueArray(fc.record({ id: words, text: words }), { selector: ({ id }) => id }),
  deletedAt: fc.option(fc.constant('2027-01-07T00:00:00.000Z')),
});

test('replaying the diffs of any history gives each version in turn', () => {
  fc.assert(
    fc.property(fc.array(versions, { minLength: 1 }), (history) => {
      let replayed = { deletedAt: null };
      for (const [index, version] of history.entries()) {
        const stored = canonicalJson(diffOf(register, history[index - 1] ?? null, version));
        replayed = applyDiff(replayed, JSON.parse(stored));
        expect(replayed).toEqual(version);
      }
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('adding a note logs that note alone', () => {
  const before = { title: 'x', tags: [], notes: [{ id: '1', text: 'Old' }], deletedAt: null };
  const added = { id: '2', text: 'New' };
  const diff = diffOf(register, before, { ...before, notes: [...before.notes, added] });
  expect(diff).toEqual({ notes: { rows: [{ id: '2', to: added }] } });
});

test('canonical text does not depend on the order of keys', () => {
  expect(canonicalJson({ b: [1, null, { 2: 'é"\n', 10: true }], a: undefined, A: '' })).toBe(
    '{"A":"","b":[1,null,{"10":true,"2":"é\\"\\n"}]}',
  );
});

test('canonical text escapes every code unit as JSON.stringify does', () => {
  const texts = Array.from({ length: 0x10000 }, (_, codeUnit) => String.fromCharCode(codeUnit));
  expect(texts.filter((text) => canonicalJson(text) !== JSON.stringify(text))).toEqual([]);
});

test('canonical text tells apart objects that share their first key', () => {
  expect(canonicalJson([{ z: 1, a: 2 }, { z: 1, b: 2 }, { z: undefined }])).toBe('[{"a":2,"z":1},{"b":2,"z":1},{}]');
});
