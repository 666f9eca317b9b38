import fc from 'fast-check';
import { ratingOf, riskLevels } from './rating';

test('all 25 squares have the level of their score', () => {
  const steps = [1, 2, 3, 4, 5];
  const map = steps.map((likelihood) =>
    steps.map((consequence) => ratingOf({ likelihood, consequence }).level).join(' '),
  );
  expect(map).toEqual([
    'low low low low medium',
    'low low medium medium high',
    'low medium medium high high',
    'low medium high high extreme',
    'medium high high extreme extreme',
  ]);
});

test('a risk that grows likelier or worse is never rated lower', () => {
  const step = fc.integer({ min: 1, max: 5 });
  const rank = ({ level }) => Object.keys(riskLevels).indexOf(level);
  fc.assert(
    fc.property(step, step, step, step, (a, b, c, d) => {
      const lesser = ratingOf({ likelihood: Math.min(a, b), consequence: Math.min(c, d) });
      const greater = ratingOf({ likelihood: Math.max(a, b), consequence: Math.max(c, d) });
      expect(greater.score).toBeGreaterThanOrEqual(lesser.score);
      expect(rank(greater)).toBeGreaterThanOrEqual(rank(lesser));
    }),
    { seed: 1 },
  );
});
