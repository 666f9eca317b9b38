import fc from 'fast-check';
import { scrubbed } from './scrub';

const everythingIn = (error) => JSON.stringify(error, Object.getOwnPropertyNames(error));

test('a crash report keeps the type and the frames of a Hermes stack', () => {
  const frames = ['    at save (address at index.android.bundle:1:5120)', '    at apply (native)'];
  const error = new TypeError('Jordan fell', { cause: 'Jordan' });
  error.stack = ['TypeError: Jordan fell', ...frames].join('\n');
  expect(scrubbed(error)).toMatchObject({ name: 'TypeError', message: 'TypeError' });
  expect(scrubbed(error).stack).toBe(['TypeError', ...frames].join('\n'));
});

test('nothing that was thrown reaches a crash report, even text shaped like a frame', () => {
  const line = fc.constantFrom('Jordan', '', '    at Jordan (home:9:30)', ' at Jordan (native)');
  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), (lines) => {
      const text = lines.join('\n');
      const decorated = Object.assign(new Error(text, { cause: text }), { record: text });
      for (const thrown of [text, { message: text, stack: text }, decorated, null]) {
        expect(everythingIn(scrubbed(thrown))).not.toContain('Jordan');
      }
    }),
    { seed: 4 },
  );
});
