import fc from 'fast-check';
import { getFraction, hasFraction } from './text';

test('hasFraction agrees with the fraction of all items', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean()), fc.constantFrom(0.3, 0.5, 0.6, 0.8), (items, minFraction) => {
      expect(hasFraction(items, minFraction, Boolean)).toBe(getFraction(items, Boolean) >= minFraction);
    }),
    { seed: 1, numRuns: 500 },
  );
});
