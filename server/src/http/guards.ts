import { invalid } from '@compliance/domain/records/problem';
import type { FastifyInstance } from 'fastify';

export const maxBodyBytes = 1024 * 1024;
const maxDepth = 8;
const maxValues = 20_000;
const tooManyValues = `A request can hold at most ${maxValues} values.`;

/** Refuses, by field, what no record could hold: broken text, deep nesting and floods of values. */
export function requireStorable(sent: unknown): void {
  let values = 0;
  const visit = (value: unknown, path: string, depth: number): void => {
    const refusal = (message: string) => invalid(path.slice(0, 100).toWellFormed(), message);
    if (++values > maxValues) throw refusal(tooManyValues);
    if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
      throw refusal('This text holds a character that cannot be stored: a NUL, or half of a surrogate pair.');
    }
    if (value === null || typeof value !== 'object') return;
    if (depth >= maxDepth) throw refusal(`A request can be nested at most ${maxDepth} deep.`);
    for (const [name, member] of Array.isArray(value) ? value.entries() : Object.entries(value)) {
      // yup takes an object that has its own `toString` or `constructor` for something else.
      if (name in Object.prototype) throw refusal(`"${name}" cannot be set here.`);
      visit(member, Array.isArray(value) ? `${path}[${name}]` : path ? `${path}.${name}` : `${name}`, depth + 1);
    }
  };
  visit(sent, '', 0);
}

/** A lower bound on the number of values in JSON text, found without parsing it. */
function countValues(text: string): number {
  let containerCount = 0;
  let commaCount = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character === '\\') index++;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && character === ',') commaCount++;
    else if (!isInString && (character === '[' || character === '{')) containerCount++;
  }
  return Math.max(containerCount, commaCount);
}

/** Accepts only JSON bodies that pass `requireStorable`. It counts first, since 1 MB of brackets parses to about 30 MB. */
export function addJsonParser(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  http.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text: string, done) => {
    // Many clients set this content type on every request, including a DELETE that has no body.
    if (text === '') return done(null, undefined);
    if (text.length > maxValues && countValues(text) > maxValues) return done(invalid('', tooManyValues));
    parseJson(request, text, (parseError, body) => {
      if (parseError) return done(parseError);
      try {
        requireStorable(body);
      } catch (refusal) {
        return done(refusal as Error);
      }
      done(null, body);
    });
  });
}
