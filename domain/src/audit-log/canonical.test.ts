import fc from 'fast-check';
import { canonicalJson, sameValue } from './canonical';

// The alphabet is small, so that equal and nearly equal pairs are frequent.
const { json } = fc.letrec((tie) => ({
  json: fc.oneof(
    { maxDepth: 2 },
    fc.constantFrom(null, 0, '0'),
    fc.array(tie('json'), { maxLength: 2 }),
    fc.dictionary(fc.constantFrom('0', 'a', '__proto__'), fc.option(tie('json'), { nil: undefined }), { maxKeys: 2 }),
  ),
}));

test('two values are the same exactly when their canonical JSON is', () => {
  fc.assert(
    fc.property(json, json, (a, b) => sameValue(a, b) === (canonicalJson(a) === canonicalJson(b))),
    { seed: 6, numRuns: 5000 },
  );
});

test('the order of keys does not make two values differ', () => {
  expect(sameValue([{ id: '1', text: 'a' }], [{ text: 'a', id: '1' }])).toBe(true);
});
